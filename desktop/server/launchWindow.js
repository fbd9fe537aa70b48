import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import open from 'open';
import writeFileAtomic from 'write-file-atomic';

import { UserError } from '../userError.js';

/** Throws where nothing could show a window, as in an SSH session. */
export function checkDisplay() {
  const { DISPLAY, WAYLAND_DISPLAY, BROWSER } = process.env;
  if (process.connected || process.platform === 'darwin' || DISPLAY || WAYLAND_DISPLAY || BROWSER) return;
  throw new UserError('There is no display for the window. Get its address with npm run desktop -- window --print-url');
}

/** A browser that is a snap, as on Ubuntu, cannot read hidden directories, where the data directory usually is. */
function getRedirectPath(dataDirectory) {
  const hasSnapBrowser = ['firefox', 'chromium'].some((name) => existsSync(`/snap/bin/${name}`));
  return hasSnapBrowser ? path.join(homedir(), 'Roomchoir.html') : path.join(dataDirectory, 'window.html');
}

/**
 * Shows `url` in the Mac shell, or else in the default browser. Any user can read a command line, so the browser is
 * given a private file that redirects to `url`, and not `url` with its secret.
 */
export async function launchWindow({ url, dataDirectory }) {
  if (process.connected) {
    process.send({ type: 'openWindow', url });
    return;
  }
  const redirectPath = getRedirectPath(dataDirectory);
  const page = `<!doctype html><title>Roomchoir</title><meta http-equiv="refresh" content="0;url=${url}">`;
  await writeFileAtomic(redirectPath, page, { mode: 0o600 });
  await open(pathToFileURL(redirectPath).href);
}
