import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { globSync } from 'tinyglobby';

import { UserError } from '../userError.js';

/** Process taps arrived in this version. */
export const MIN_MACOS_VERSION = '14.2';
/** Where Roomchoir.app has its compiled helper. A checkout has none. */
export const PACKAGED_HELPER_PATH = 'desktop/macos/roomchoir-sound';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
/** The ring and its player are the iPhone's. */
const SOURCE_PATTERNS = ['desktop/macos/helper/*.swift', 'mobile/modules/roomchoir/ios/Shared/*.swift'];
const COMPILER_ARGUMENTS = ['--sdk', 'macosx', 'swiftc', '-O', '-swift-version', '5', '-module-name', 'RoomchoirSound'];

const runFile = promisify(execFile);
const listSources = () => globSync(SOURCE_PATTERNS, { cwd: ROOT_DIRECTORY, absolute: true }).sort();

export async function compileHelper(outputPath) {
  await runFile('xcrun', ['--find', 'swiftc']).catch((cause) => {
    throw new UserError('The Swift compiler is missing. Run "xcode-select --install" and start again.', { cause });
  });
  const target = `${process.arch === 'arm64' ? 'arm64' : 'x86_64'}-apple-macos${MIN_MACOS_VERSION}`;
  // An interrupted compilation must not leave a file that looks finished.
  const partialPath = `${outputPath}.partial`;
  await runFile('xcrun', [...COMPILER_ARGUMENTS, '-target', target, '-o', partialPath, ...listSources()]);
  await rename(partialPath, outputPath);
}

/** Resolves to the helper's path, after compiling it into `dataDirectory` if its sources have changed. */
export async function ensureHelper({ dataDirectory, printLine }) {
  const packagedPath = path.join(ROOT_DIRECTORY, PACKAGED_HELPER_PATH);
  if (existsSync(packagedPath)) return packagedPath;

  const hash = createHash('sha256').update(process.arch);
  for (const sourcePath of listSources()) hash.update(await readFile(sourcePath));
  const helperDirectory = path.join(dataDirectory, 'sound-helper');
  const helperPath = path.join(helperDirectory, `roomchoir-sound-${hash.digest('hex').slice(0, 12)}`);
  if (existsSync(helperPath)) return helperPath;

  printLine('Compiling the sound helper. This happens the first time and after an update.');
  await rm(helperDirectory, { recursive: true, force: true });
  await mkdir(helperDirectory);
  await compileHelper(helperPath);
  return helperPath;
}
