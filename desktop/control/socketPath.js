/**
 * Enters `dataDirectory` and returns the control socket's relative path. An absolute socket path is limited to about
 * 100 bytes, which a data directory can exceed.
 */
export function enterSocketDirectory(dataDirectory) {
  process.chdir(dataDirectory);
  return './control.sock';
}
