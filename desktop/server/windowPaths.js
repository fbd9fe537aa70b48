import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const WINDOW_DIRECTORY = fileURLToPath(new URL('../window', import.meta.url));
export const BUILD_DIRECTORY = path.join(WINDOW_DIRECTORY, 'dist');
