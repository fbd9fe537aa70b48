import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const BACKEND_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
/** Cloud Functions no longer accepts Node 20. The emulator runs the bundle on the installed Node. */
const RUNTIME_NODE_VERSION = '22';

/**
 * Writes a self-contained functions package to `outputDirectory`. `firebase deploy` uploads one directory and installs
 * its dependencies from the registry, where @roomchoir/core does not exist. Everything except the `dependencies` of
 * backend/package.json is therefore bundled.
 */
export async function bundleFunctions(outputDirectory) {
  const { version, dependencies } = JSON.parse(await readFile(path.join(BACKEND_DIRECTORY, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: BACKEND_DIRECTORY,
    entryPoints: ['index.js'],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies),
  });

  const manifest = {
    name: 'roomchoir-functions',
    version,
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: RUNTIME_NODE_VERSION },
    dependencies,
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
