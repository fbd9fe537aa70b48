import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createScriptedPorts } from '../support/phones.js';
import { BLOCKED, DENIED } from '../support/scriptedModules.js';

const CELLULAR = { name: 'rmnet_data0', address: '10.80.0.7' };
const SERVICE = { id: '6f1c2d3e-0000-4000-8000-000000000001', port: 47800 };

test('a datagram reaches every endpoint, with its sender and its arrival time', async () => {
  const { ports, time, network } = await createScriptedPorts();
  const endpoints = ['192.168.1.11', '192.168.1.12'].map((address) => ({ address, port: 47800 }));
  const datagrams = [];
  for (const { address } of endpoints) {
    const receiver = await createScriptedPorts({ address, time, network });
    await receiver.ports.socket.open((...args) => datagrams.push(args));
  }
  await ports.socket.open(assert.fail);
  ports.socket.send(Uint8Array.of(9, 0, 255, 7, 9).subarray(1, 4), endpoints);
  await time.advance(10);
  const expected = [Uint8Array.of(0, 255, 7), { address: '192.168.1.10', port: 47800 }, time.getTimeUs()];
  assert.deepEqual(datagrams, [expected, expected]);
});

test('the socket takes the next port when the default is in use', async () => {
  const { ports, modules } = await createScriptedPorts();
  modules.udp.createSocket().bind(47800);
  assert.deepEqual(await ports.socket.open(assert.fail), { port: 47801 });
});

const INTERFACE_CASES = {
  'cellular and a VPN are no local network': [[CELLULAR, { name: 'tun0', address: '10.8.0.2' }], []],
  "an Android's own hotspot is a local network": [
    [CELLULAR, { name: 'swlan0', address: '192.168.43.1' }],
    ['192.168.43.1'],
  ],
  "an iPhone's own hotspot is a local network": [[{ name: 'bridge100', address: '172.20.10.1' }], ['172.20.10.1']],
  "a charging cable's link-local address is no local network": [[{ name: 'en2', address: '169.254.9.9' }], []],
};
for (const [name, [interfaces, expectedAddresses]] of Object.entries(INTERFACE_CASES)) {
  test(name, async () => {
    const { addresses, isConnected } = (await createScriptedPorts({ interfaces })).ports.network.getState();
    assert.deepEqual([addresses, isConnected], [expectedAddresses, expectedAddresses.length > 0]);
  });
}

test('a loss of Wi-Fi is noticed without an event', async () => {
  const { ports, state, time } = await createScriptedPorts();
  ports.network.setActive(true);
  state.interfaces = [CELLULAR];
  await time.advance(2000);
  assert.equal(ports.network.getState().isConnected, false);
});

test('on Wi-Fi without internet, the socket alone is bound to Wi-Fi, on the same port', async (context) => {
  const { ports, state, modules, network } = await createScriptedPorts({ defaultNetworkType: 'CELLULAR' });
  await ports.socket.open(assert.fail);
  const { createSocket } = modules.udp;
  context.mock.method(modules.udp, 'createSocket', () =>
    Object.assign(createSocket(), { isBound: state.isProcessBound }),
  );
  await ports.network.refresh();
  assert.deepEqual([network.sockets.get('192.168.1.10:47800').isBound, state.isProcessBound], [true, false]);
});

test('the Wi-Fi name appears once the user allows it', async () => {
  const { network } = (await createScriptedPorts()).ports;
  assert.deepEqual([network.getState().name, network.getState().canRequestName], [null, true]);
  await network.requestName();
  assert.deepEqual([network.getState().name, network.getState().canRequestName], ['Home', false]);
});

test('asking for the Wi-Fi name opens Settings when the system will not ask again', async () => {
  const { ports, state } = await createScriptedPorts({ locationPermission: BLOCKED });
  await ports.network.requestName();
  assert.equal(state.areSettingsOpen, true);
});

test('discovery that restarts and stops at once leaves no service published', async () => {
  const { ports, network, time } = await createScriptedPorts();
  ports.discovery.start(SERVICE, assert.fail);
  ports.discovery.start(SERVICE, assert.fail);
  ports.discovery.stop();
  await time.advance(100);
  assert.equal(network.services.size, 0);
});

test('discovery passes on only services that have an id and an IPv4 address', async () => {
  const { ports, network, time } = await createScriptedPorts();
  network.services.set('No id', { port: 1, txt: {}, ipv4: ['192.168.1.2'] });
  network.services.set('IPv6 only', { port: 1, txt: { id: SERVICE.id }, ipv4: [] });
  const services = new Map();
  ports.discovery.start(SERVICE, (service) => services.set(service.port, service));
  await time.advance(100);
  assert.deepEqual([...services.values()], [{ ...SERVICE, addresses: ['192.168.1.10'] }]);
});

test('a scan that failed under the local network prompt is started again', async (context) => {
  context.mock.method(console, 'warn', () => {});
  const { ports, network, time } = await createScriptedPorts({ platform: 'ios' });
  ports.discovery.start(SERVICE, () => {});
  const [scanner] = network.scanners;
  scanner.stop();
  scanner.emit('error', new Error('Policy denied'));
  await time.advance(3000);
  assert.equal(network.scanners.size, 1);
});

test('an iPhone that was refused the local network reports it as blocked', async (context) => {
  const { ports, modules } = await createScriptedPorts({ platform: 'ios' });
  context.mock.method(modules.Zeroconf.prototype, 'checkLocalNetworkAccess', async () => 'denied');
  await ports.system.refresh();
  assert.deepEqual(ports.system.getState(), { localNetwork: 'blocked' });
});

for (const [expectedState, notificationPermission] of Object.entries({ denied: DENIED, blocked: BLOCKED })) {
  test(`a ${expectedState} notification permission is reported as such`, async () => {
    const { ports } = await createScriptedPorts({ notificationPermission });
    await ports.system.requestPermission('notifications');
    assert.equal(ports.system.getState().notifications, expectedState);
  });
}
