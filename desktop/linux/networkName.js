import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';

/** Resolves to the name to show for the network on an interface, or to null where NetworkManager does not give one. */
export async function getNetworkName(interfaceName) {
  if (!existsSync(`/sys/class/net/${interfaceName}/wireless`)) return 'Ethernet';
  const args = ['--escape', 'no', '--get-values', 'GENERAL.CONNECTION', 'device', 'show', interfaceName];
  const [{ value }] = await Promise.allSettled([promisify(execFile)('nmcli', args)]);
  return value?.stdout.trim() || null;
}
