import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

export function readManifest(packageDirectory) {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

/** Returns the directories of a package's third-party `dependencies`. */
export function findDirectDependencies(packageDirectory) {
  const { resolve } = createRequire(path.join(packageDirectory, 'package.json'));
  return Object.keys(readManifest(packageDirectory).dependencies ?? {})
    .filter((name) => !name.startsWith('@roomchoir/') && !name.startsWith('@types/'))
    .map((name) => {
      // The subpath stops a name such as "buffer" from resolving to the Node built-in.
      const candidates = resolve.paths(`${name}/package.json`).map((directory) => path.join(directory, name));
      return candidates.find((directory) => existsSync(directory));
    });
}

export function findTransitiveDependencies(packageDirectory) {
  const directories = new Set(findDirectDependencies(packageDirectory));
  // A Set's iterator also visits the values that are added during iteration.
  for (const directory of directories) {
    for (const dependency of findDirectDependencies(directory)) directories.add(dependency);
  }
  return [...directories];
}

/** Returns the packages with code in the app's bundles. Most of Expo's dependency tree is build tooling and is not. */
export function findBundledPackages() {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'roomchoir-licenses-'));
  try {
    const exportOptions = ['--platform', 'all', '--source-maps', '--no-bytecode', '--no-minify'];
    execFileSync('npx', ['expo', 'export', ...exportOptions, '--output-dir', outputDirectory], {
      cwd: path.join(ROOT_DIRECTORY, 'mobile'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    });
    return readdirSync(outputDirectory, { recursive: true })
      .filter((fileName) => fileName.endsWith('.js.map'))
      .flatMap((fileName) => JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')).sources)
      .filter((source) => PACKAGE_DIRECTORY_PATTERN.test(source))
      .map((source) => path.join(ROOT_DIRECTORY, PACKAGE_DIRECTORY_PATTERN.exec(source)[0]));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
