import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { LAUNCH_OPTIONS } from '../../browser/support/launchOptions.js';

const ACTION_TIMEOUT_MS = 60_000;

/** Opens `url`, by default the app's window, in a Chromium on the app's host. A console error fails the test `t`. */
export async function openWindow(t, rig, app, url) {
  const executablePath = path.join(rig.directory, `chromium-${app.name}`);
  const words = app.host.wrapCommand([LAUNCH_OPTIONS.executablePath]).map((word) => `'${word}'`);
  await writeFile(executablePath, `#!/bin/sh\nexec ${words.join(' ')} "$@"\n`, { mode: 0o755 });
  const browser = await chromium.launch({ ...LAUNCH_OPTIONS, executablePath });
  rig.defer(() => browser.close());

  const page = await browser.newPage();
  const errors = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    const isAppGone = message.text().includes('ERR_CONNECTION_REFUSED');
    if (message.type() === 'error' && !isAppGone) errors.push(message.text());
  });
  t.after(() => assert.deepEqual(errors, []));
  await page.goto(url ?? (await app.runCommand('window', '--print-url')));
  return page;
}

export const tapButton = (root, name) => root.getByRole('button', { name, exact: true }).click();
