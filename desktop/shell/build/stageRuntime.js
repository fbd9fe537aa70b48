import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { globSync } from 'tinyglobby';

const RUNTIME_PATTERNS = ['package-lock.json', 'core/**', 'desktop/**'];
const IGNORED_PATTERNS = ['**/{node_modules,__tests__}/**', 'desktop/{shell,systemd,window}/**'];
/** The screens are already built, and koffi serves only Linux. */
const UNUSED_DEPENDENCIES = ['@roomchoir/mobile', 'koffi'];

const writeJson = (filePath, value) => writeFileSync(filePath, JSON.stringify(value, null, 2));

/** Copies the computer app and its built window to `outputDirectory`, and installs its locked dependencies there. */
export function stageRuntime(rootDirectory, outputDirectory) {
  const fileNames = globSync(RUNTIME_PATTERNS, { cwd: rootDirectory, ignore: IGNORED_PATTERNS });
  for (const name of [...fileNames, 'desktop/window/dist']) {
    cpSync(path.join(rootDirectory, name), path.join(outputDirectory, name), { recursive: true });
  }

  const manifestPath = path.join(outputDirectory, 'desktop/package.json');
  const manifest = JSON.parse(readFileSync(manifestPath));
  for (const name of UNUSED_DEPENDENCIES) delete manifest.dependencies[name];
  writeJson(manifestPath, manifest);
  writeJson(path.join(outputDirectory, 'package.json'), { private: true, workspaces: ['core', 'desktop'] });

  const npmArgs = ['install', '--omit=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--prefix', '.'];
  execFileSync('npm', npmArgs, { cwd: outputDirectory, stdio: 'inherit' });
}
