import { app, BrowserWindow, shell } from 'electron';

/** "Send feedback" is the only link that leaves the window. */
function openMailLink(url) {
  if (url.startsWith('mailto:')) shell.openExternal(url);
}

function createWindow(url) {
  const window = new BrowserWindow({ width: 960, height: 760, minWidth: 360, minHeight: 560, title: app.name });
  window.webContents.setWindowOpenHandler((details) => {
    openMailLink(details.url);
    return { action: 'deny' };
  });
  window.webContents.on('will-navigate', (event) => {
    if (new URL(event.url).origin === new URL(url).origin) return;
    event.preventDefault();
    openMailLink(event.url);
  });
  window.loadURL(url);
  return window;
}

export function showWindow(url) {
  const window = BrowserWindow.getAllWindows()[0] ?? createWindow(url);
  app.dock.show();
  window.show();
  app.focus({ steal: true });
}
