import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { describe, test } from 'node:test';

import { selectPlayers } from '../../desktop/linux/mpris.js';
import { getSinkRoute } from '../../desktop/linux/routes.js';
import { cipher } from '../../desktop/ports/cipher.js';
import { selectAddresses } from '../../desktop/ports/network.js';
import { createSocketPort } from '../../desktop/ports/socket.js';
import { createStoragePorts } from '../../desktop/ports/storage.js';
import { waitUntil } from '../system/rig/processes.js';
import { createTemporaryDirectory } from './support/temporaryDirectory.js';

describe('storage', () => {
  test('a key that is missing or removed reads as null', async (t) => {
    const { storage } = createStoragePorts(await createTemporaryDirectory(t));
    assert.equal(await storage.getItem('settings'), null);
    await storage.setItem('settings', '{}');
    await storage.removeItem('settings');
    assert.equal(await storage.getItem('settings'), null);
  });

  test('the last of several overlapping writes wins, and no temporary file remains', async (t) => {
    const directory = await createTemporaryDirectory(t);
    const { storage } = createStoragePorts(directory);
    await Promise.all(['x'.repeat(100_000), 'second', 'Küche'].map((text) => storage.setItem('name', text)));
    assert.equal(await storage.getItem('name'), 'Küche');
    assert.deepEqual(await readdir(directory), ['name.json']);
  });
});

describe('cipher', () => {
  const key = cipher.createKey(new Uint8Array(32));
  const nonce = new Uint8Array(12);
  const runCipher = (method, input) => new Promise((resolve) => key[method](nonce, input, resolve));
  // Test case 14 of the GCM specification: key, nonce and plaintext are all zeros.
  const SEALED_HEX = 'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919';

  test('seals to the published AES-256-GCM vector, and opens it', async () => {
    const sealed = await runCipher('seal', new Uint8Array(16));
    assert.equal(Buffer.from(sealed).toString('hex'), SEALED_HEX);
    assert.deepEqual([...(await runCipher('open', sealed))], Array(16).fill(0));
  });

  test('opens a changed or truncated input to null', async () => {
    assert.equal(await runCipher('open', Buffer.from(SEALED_HEX.replace('ce', 'cf'), 'hex')), null);
    assert.equal(await runCipher('open', Buffer.from(SEALED_HEX, 'hex').subarray(-12)), null);
  });
});

describe('socket', () => {
  async function openSocket(t) {
    const socket = createSocketPort({ bindAddress: '127.0.0.1', onError: assert.ifError });
    const datagrams = [];
    const { port } = await socket.open((bytes, endpoint) => datagrams.push({ bytes: [...bytes], endpoint }));
    t.after(socket.close);
    const waitForDatagram = (sender) =>
      waitUntil('a datagram arrives', () => datagrams.find(({ endpoint }) => endpoint.port === sender.endpoint.port));
    return { ...socket, waitForDatagram, endpoint: { address: '127.0.0.1', port } };
  }

  test('a datagram is sent before send returns', async (t) => {
    const [sender, receiver] = [await openSocket(t), await openSocket(t)];
    const bytes = Uint8Array.of(1, 2, 3);
    sender.send(bytes, [receiver.endpoint]);
    bytes.fill(0);
    assert.deepEqual(await receiver.waitForDatagram(sender), { bytes: [1, 2, 3], endpoint: sender.endpoint });
  });

  test('an invalid endpoint does not keep a datagram from the others', async (t) => {
    const [sender, receiver] = [await openSocket(t), await openSocket(t)];
    const invalidEndpoints = [
      { address: '127.0.0.1', port: 0 },
      { address: 'not an address', port: receiver.endpoint.port },
    ];
    sender.send(Uint8Array.of(7), [...invalidEndpoints, receiver.endpoint]);
    assert.deepEqual((await receiver.waitForDatagram(sender)).bytes, [7]);
  });
});

describe('network', () => {
  const createEntry = (address, internal = false) => ({ address, internal, family: 'IPv4' });
  const INTERFACES = {
    lo: [createEntry('127.0.0.1', true)],
    tun0: [createEntry('10.8.0.2')],
    docker0: [createEntry('172.17.0.1')],
    eth0: [{ address: 'fe80::1', internal: false, family: 'IPv6' }, createEntry('192.168.1.20')],
  };

  test('loopback, containers and VPNs do not count as a network', () => {
    assert.deepEqual(selectAddresses(INTERFACES), ['192.168.1.20']);
  });

  test('--interface selects that interface alone, whatever its kind', () => {
    assert.deepEqual(selectAddresses(INTERFACES, 'lo'), ['127.0.0.1']);
  });
});

describe('routes', () => {
  const CARD_SINK = 'alsa_output.pci-0000_00_1f.3.analog-stereo';
  const ROUTE_CASES = [
    [{ name: CARD_SINK, port: { name: 'analog-output-speaker' } }, 'builtin'],
    [{ name: CARD_SINK, port: { name: 'analog-output-headphones' } }, 'wired'],
    [{ name: 'alsa_output.platform-fef00700.hdmi.hdmi-stereo' }, 'wired'],
    [{ name: 'alsa_output.usb-DAC-00.analog-stereo', bus: 'usb' }, 'wired'],
    [{ name: 'bluez_sink.00_1a_7d_da_71_13.a2dp_sink' }, '00:1A:7D:DA:71:13'],
    [{ name: 'bluez_output.00_1A_7D_DA_71_13.1' }, '00:1A:7D:DA:71:13'],
  ];

  for (const [sink, expectedKey] of ROUTE_CASES) {
    test(`${sink.port?.name ?? sink.name} has the key ${expectedKey}`, () => {
      assert.equal(getSinkRoute(sink).key, expectedKey);
    });
  }
});

describe('MPRIS', () => {
  const getNames = (...args) => selectPlayers(...args).map(({ name }) => name);
  const createPlayers = (statusByName) => Object.entries(statusByName).map(([name, status]) => ({ name, status }));

  test('pause goes to every player that plays', () => {
    const players = createPlayers({ music: 'Playing', video: 'Paused', radio: 'Playing' });
    assert.deepEqual(getNames(players, 'pause', null), ['music', 'radio']);
  });

  test('play resumes the player that was paused last', () => {
    assert.deepEqual(getNames(createPlayers({ video: 'Paused', music: 'Paused' }), 'play', 'music'), ['music']);
  });
});
