import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { constants, setPriority } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { glob } from 'tinyglobby';

import { UserError } from '../userError.js';
import { BUILD_DIRECTORY, ROOT_DIRECTORY, WINDOW_DIRECTORY } from './windowPaths.js';

const SOURCE_PATTERNS = ['package-lock.json', 'core/**', 'mobile/{App.js,src/**,assets/**}', 'desktop/window/*'];
const IGNORED_PATTERNS = ['**/node_modules/**', '**/__tests__/**'];
/** The phone app's settings apply to the window too. A later file overrides an earlier one. */
const SETTINGS_FILES = ['mobile/.env', 'mobile/.env.local'];
const HASH_FILE_NAME = '.source-hash';
const PROGRESS_INTERVAL_MS = 5000;

const readOptionalFile = async (filePath) => (existsSync(filePath) ? readFile(filePath, 'utf8') : '');

async function readPublicSettings() {
  const texts = await Promise.all(SETTINGS_FILES.map((name) => readOptionalFile(path.join(ROOT_DIRECTORY, name))));
  const entries = Object.entries(Object.assign({}, ...texts.map(parseEnv), process.env));
  return Object.fromEntries(entries.filter(([name]) => name.startsWith('EXPO_PUBLIC_')).sort());
}

async function hashSources(publicSettings) {
  const hash = createHash('sha256').update(JSON.stringify(publicSettings));
  const fileNames = await glob(SOURCE_PATTERNS, { cwd: ROOT_DIRECTORY, ignore: IGNORED_PATTERNS });
  for (const name of fileNames.sort()) hash.update(name).update(await readFile(path.join(ROOT_DIRECTORY, name)));
  return hash.digest('hex');
}

async function runExpoExport({ outputDirectory, publicSettings, printLine }) {
  const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoPath, 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: WINDOW_DIRECTORY,
    env: { ...process.env, ...publicSettings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  // The device may be playing meanwhile.
  setPriority(expo.pid, constants.priority.PRIORITY_LOW);
  let log = '';
  [expo.stdout, expo.stderr].forEach((stream) => stream.on('data', (text) => (log += text)));

  const startTimeMs = performance.now();
  const progressTimer = setInterval(() => {
    printLine(`Still building the window: ${Math.round((performance.now() - startTimeMs) / 1000)} s`);
  }, PROGRESS_INTERVAL_MS);
  const stopExpo = () => expo.kill();
  process.once('exit', stopExpo);
  const [exitCode] = await once(expo, 'close').finally(() => clearInterval(progressTimer));
  process.off('exit', stopExpo);

  if (exitCode === 0) return;
  printLine(log.trim());
  throw new UserError('The window could not be built. Run npm ci and start again, or use --no-window.');
}

/** Builds the screens for the web, unless the last build has the same sources and settings. */
export async function ensureWindowBuild({ printLine }) {
  const isPackaged = !existsSync(path.join(WINDOW_DIRECTORY, 'index.js'));
  if (isPackaged) return;
  const publicSettings = await readPublicSettings();
  const sourceHash = await hashSources(publicSettings);
  if (sourceHash === (await readOptionalFile(path.join(BUILD_DIRECTORY, HASH_FILE_NAME)))) return;

  printLine('Building the window. This takes about a minute, the first time and after an update.');
  // An interrupted build must not replace a working one.
  const outputDirectory = path.join(WINDOW_DIRECTORY, '.expo', `build-${process.pid}`);
  await runExpoExport({ outputDirectory, publicSettings, printLine });
  await writeFile(path.join(outputDirectory, HASH_FILE_NAME), sourceHash);
  await rm(BUILD_DIRECTORY, { recursive: true, force: true });
  await rename(outputDirectory, BUILD_DIRECTORY);
}
