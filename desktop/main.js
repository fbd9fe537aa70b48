import { createProgram } from './cli/program.js';
import { exitWithError } from './userError.js';

await createProgram().parseAsync().catch(exitWithError);
