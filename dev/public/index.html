<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Roomchoir</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #1a0a2e;
      }
      #root {
        display: flex;
      }
      #loading {
        margin: auto;
        padding: 24px;
        color: #f8f8f8;
        font: 15px system-ui;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root"><p id="loading">Loading Roomchoir. The first build takes about a minute.</p></div>
  </body>
</html>
