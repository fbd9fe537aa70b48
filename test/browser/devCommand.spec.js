import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { expect, test } from './support/fixtures.js';
import { attachHouse } from './support/house.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const ADDRESS_PATTERN = /\w+:\/\/\S+/g;

function hasProcesses(processGroupId) {
  try {
    return process.kill(-processGroupId, 0);
  } catch (error) {
    // macOS answers EPERM for a group that holds only exited processes.
    if (error.code === 'ESRCH' || error.code === 'EPERM') return false;
    throw error;
  }
}

/** Runs the command in a process group of its own, which `pressCtrlC` signals as a terminal would. */
function startDevCommand() {
  const child = spawn('npm', ['run', 'dev'], { cwd: ROOT_DIRECTORY, detached: true });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  async function pressCtrlC() {
    if (hasProcesses(child.pid)) process.kill(-child.pid, 'SIGINT');
    await closed;
  }

  return { processGroupId: child.pid, getOutput: () => output, pressCtrlC };
}

test('npm run dev serves the working app at one address, and leaves nothing running after Ctrl-C', async ({ page }) => {
  // Metro's first build takes minutes on a slow machine.
  test.slow();
  const command = startDevCommand();
  try {
    await expect.poll(command.getOutput, { timeout: 120_000 }).toMatch(ADDRESS_PATTERN);
    const addresses = command.getOutput().match(ADDRESS_PATTERN);
    expect(addresses).toEqual([expect.stringMatching(/^http:\/\/127\.0\.0\.1:\d+$/)]);
    await page.goto(addresses[0]);

    // Only this build has React's warnings, which are console errors.
    const { phone, kitchen, startSession } = await attachHouse(page);
    await startSession(phone, [kitchen]);
    for (const tabName of ['Devices', 'Settings', 'Home']) await phone.openTab(tabName);
    await phone.tapButton('Dev tools');
    await expect(page.getByRole('dialog', { name: 'Dev tools' })).toBeVisible();
    await page.close();
  } finally {
    await command.pressCtrlC();
  }

  await expect.poll(() => hasProcesses(command.processGroupId)).toBe(false);
});
