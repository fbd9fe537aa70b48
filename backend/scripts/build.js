import { fileURLToPath } from 'node:url';

import { bundleFunctions } from './bundleFunctions.js';

await bundleFunctions(fileURLToPath(new URL('../dist', import.meta.url)));
