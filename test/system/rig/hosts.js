import { randomBytes } from 'node:crypto';

import { runProgram } from './processes.js';

const runIp = (text) => runProgram(['ip', ...text.split(' ')]);

/**
 * Creates `hostCount` network namespaces on one bridge, which has a namespace of its own, so no packet can reach the
 * machine's networks. Host i is 10.88.0.(i + 1) on wlan0. Needs root. `defer(cleanUp)` registers each removal.
 * With `linkKind: 'tap'`, each wlan0 is a tap device instead, and the caller forwards its frames.
 */
export async function createHosts({ hostCount, linkKind = 'bridge', defer }) {
  const prefix = `roomchoir-${randomBytes(4).toString('hex')}`;

  async function addNamespace(suffix) {
    const namespace = `${prefix}-${suffix}`;
    await runIp(`netns add ${namespace}`);
    defer(() => runIp(`netns delete ${namespace}`));
    await runIp(`-n ${namespace} link set lo up`);
    return namespace;
  }

  const bridgeNamespace = await addNamespace('bridge');
  await runIp(`-n ${bridgeNamespace} link add bridge0 up type bridge mcast_snooping 0`);

  async function addHost(index) {
    const namespace = await addNamespace(index);
    if (linkKind === 'tap') {
      await runIp(`-n ${namespace} tuntap add wlan0 mode tap`);
    } else {
      await runIp(`-n ${bridgeNamespace} link add port${index} type veth peer name wlan0 netns ${namespace}`);
      await runIp(`-n ${bridgeNamespace} link set port${index} master bridge0 up`);
    }
    const host = {
      namespace,
      /** Wraps `[program, ...args]` so that it runs on this host, under the same process id. */
      wrapCommand: (command) => ['ip', 'netns', 'exec', namespace, ...command],
      setLinkState: (state) => runIp(`-n ${namespace} link set wlan0 ${state}`),
      async setAddress(address) {
        await runIp(`-n ${namespace} -4 address flush dev wlan0`);
        await runIp(`-n ${namespace} address add ${address}/24 dev wlan0`);
        host.address = address;
      },
    };
    await host.setAddress(`10.88.0.${index + 1}`);
    await host.setLinkState('up');
    return host;
  }

  return Promise.all(Array.from({ length: hostCount }, (_, index) => addHost(index)));
}
