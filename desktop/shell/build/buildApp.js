import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { packager } from '@electron/packager';

import { APP_VERSION } from '../../appVersion.js';
import { compileHelper, MIN_MACOS_VERSION, PACKAGED_HELPER_PATH } from '../../macos/buildHelper.js';
import { STRINGS } from '../strings.js';
import { stageRuntime } from './stageRuntime.js';

const SHELL_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ROOT_DIRECTORY = path.resolve(SHELL_DIRECTORY, '../..');
const OUTPUT_DIRECTORY = path.join(SHELL_DIRECTORY, 'dist');

const runProgram = (program, ...args) => execFileSync(program, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });

async function packageShell() {
  const iconPath = path.join(OUTPUT_DIRECTORY, 'icon.icns');
  runProgram('sips', '-s', 'format', 'icns', '-Z', '512', 'mobile/assets/icon.png', '--out', iconPath);
  const [packageDirectory] = await packager({
    dir: SHELL_DIRECTORY,
    out: OUTPUT_DIRECTORY,
    ignore: /^\/(build|dist|icons|node_modules)($|\/)/,
    icon: iconPath,
    extraResource: ['trayTemplate.png', 'trayTemplate@2x.png'].map((name) => path.join(SHELL_DIRECTORY, 'icons', name)),
    appBundleId: 'app.roomchoir.mac',
    appCategoryType: 'public.app-category.music',
    appVersion: APP_VERSION,
    extendInfo: { LSMinimumSystemVersion: MIN_MACOS_VERSION, LSUIElement: true, ...STRINGS.en.permissions },
  });
  return path.join(packageDirectory, 'Roomchoir.app');
}

function writePermissionTexts(resourcesDirectory) {
  for (const [language, { permissions }] of Object.entries(STRINGS)) {
    const languageDirectory = path.join(resourcesDirectory, `${language}.lproj`);
    const lines = Object.entries(permissions).map(([key, text]) => `${key} = ${JSON.stringify(text)};\n`);
    mkdirSync(languageDirectory, { recursive: true });
    writeFileSync(path.join(languageDirectory, 'InfoPlist.strings'), lines.join(''));
  }
}

if (process.platform !== 'darwin') {
  console.error('Roomchoir.app can be built only on a Mac.');
  process.exit(1);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY);
runProgram(process.execPath, 'desktop/main.js', 'build-window');

const appPath = await packageShell();
const resourcesDirectory = path.join(appPath, 'Contents/Resources');
const runtimeDirectory = path.join(resourcesDirectory, 'runtime');
stageRuntime(ROOT_DIRECTORY, runtimeDirectory);
await compileHelper(path.join(runtimeDirectory, PACKAGED_HELPER_PATH));
writePermissionTexts(resourcesDirectory);
// codesign refuses the extended attributes that iCloud Drive adds in Documents and on the Desktop.
runProgram('xattr', '-cr', appPath);
// macOS grants permissions only to a signed app. An ad hoc signature serves the Mac that built it.
runProgram('codesign', '--force', '--deep', '--sign', '-', appPath);
console.log(`Built ${appPath}`);
