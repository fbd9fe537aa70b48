/** Prints lines that stay, above a block of live lines that a terminal redraws. */
export function createScreen(stream) {
  let liveLines = [];

  function eraseLiveLines() {
    if (liveLines.length === 0) return;
    stream.moveCursor(0, -liveLines.length);
    stream.cursorTo(0);
    stream.clearScreenDown();
  }

  // A line that wrapped would not be erased whole.
  const drawLiveLines = () =>
    liveLines.forEach((line) => stream.write(`${line.slice(0, (stream.columns || 80) - 1)}\n`));

  return {
    isInteractive: Boolean(stream.isTTY),
    printLine(text) {
      eraseLiveLines();
      stream.write(`${text}\n`);
      drawLiveLines();
    },
    setLiveLines(lines) {
      if (lines.join('\n') === liveLines.join('\n')) return;
      eraseLiveLines();
      liveLines = lines;
      drawLiveLines();
    },
  };
}
