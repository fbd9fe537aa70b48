import which from 'which';

const CHROME_CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

/** Returns the path of Chrome or Chromium, or undefined. `CHROME_BIN` replaces the usual locations. */
export function findChrome() {
  const candidates = process.env.CHROME_BIN ? [process.env.CHROME_BIN] : CHROME_CANDIDATES;
  return candidates.map((candidate) => which.sync(candidate, { nothrow: true })).find(Boolean);
}
