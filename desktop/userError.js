/** A fault that the user can cure. Its message is one line that names the cause and then the cure. */
export class UserError extends Error {}

/** Ends the process with code 1. Anything but a UserError is a bug, and is printed with its stack. */
export function exitWithError(error) {
  console.error(error instanceof UserError ? error.message : error);
  if (process.connected) process.send({ type: 'error', message: error.message }, () => process.exit(1));
  else process.exit(1);
}
