import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';
import nacl from 'tweetnacl';
import { z } from 'zod';

import { deriveKeyPair, generateKey } from '../protocol/box.js';
import * as handshake from '../protocol/curveHandshake.js';
import { DatagramType, decodeLinkDatagram } from '../protocol/datagram.js';
import { createLinkCipher } from '../protocol/linkCipher.js';

let randomCallCount = 0;
const cipher = {
  getRandomBytes: (count) =>
    createHash('sha512')
      .update(String((randomCallCount += 1)))
      .digest()
      .subarray(0, count),
};
const [CLIENT, SERVER, STRANGER] = [0, 1, 2].map(() => deriveKeyPair(generateKey(cipher)));
const METADATA = { name: 'Küche', platform: 'android' };

/** Returns null as soon as either side refuses. `transfer(command, payload)` is the network. */
function runHandshake({ client = CLIENT, server = SERVER, transfer = (command, payload) => payload, onStep } = {}) {
  function runSteps(steps) {
    for (;;) {
      const { done, value } = steps.next();
      onStep?.();
      if (done) return value;
    }
  }
  const hello = runSteps(handshake.createHello(SERVER.publicKey, cipher));
  const welcome = runSteps(handshake.createWelcome(transfer('hello', hello.payload), server, cipher));
  const openedWelcome = welcome && handshake.openWelcome(hello.state, transfer('welcome', welcome.payload));
  const initiate = openedWelcome && runSteps(handshake.createInitiate(openedWelcome, client, METADATA, cipher));
  const cookie = initiate && handshake.openCookie(welcome.state, transfer('initiate', initiate.payload));
  const ready = cookie && runSteps(handshake.createReady(cookie, server, METADATA));
  const serverMetadata = ready && handshake.openReady(initiate.linkKey, transfer('ready', ready.payload));
  return serverMetadata && { hello, welcome, initiate, ready };
}

test("both ends derive one key, and the server learns the client's public key", () => {
  const { initiate, ready } = runHandshake();
  assert.deepEqual([ready.linkKey, ready.clientPublicKey], [initiate.linkKey, CLIENT.publicKey]);
});

test('every step takes exactly one X25519 operation', (t) => {
  const spies = [t.mock.method(nacl.box, 'before'), t.mock.method(nacl.box.keyPair, 'fromSecretKey')];
  const totals = [];
  runHandshake({ onStep: () => totals.push(spies[0].mock.callCount() + spies[1].mock.callCount()) });
  assert.deepEqual(totals, [1, 2, 3, 4, 5, 6, 7, 8]);
});

test('WELCOME is shorter than the HELLO that causes it', () => {
  const { hello, welcome } = runHandshake();
  assert.ok(welcome.payload.length < hello.payload.length);
});

test('a client that claims a key that it does not hold is refused', () => {
  assert.equal(runHandshake({ client: { ...STRANGER, publicKey: CLIENT.publicKey } }), null);
});

test('a server that claims a key that it does not hold cannot answer', () => {
  assert.equal(runHandshake({ server: { ...STRANGER, publicKey: SERVER.publicKey } }), null);
});

test('a recorded INITIATE is refused, even after its own HELLO', () => {
  const { hello, initiate } = runHandshake();
  const steps = handshake.createWelcome(hello.payload, SERVER, cipher);
  steps.next();
  assert.equal(handshake.openCookie(steps.next().value.state, initiate.payload), null);
});

for (const damagedCommand of ['hello', 'welcome', 'initiate', 'ready']) {
  test(`a ${damagedCommand} that is truncated, or has a changed box, is refused`, () => {
    const property = fc.property(fc.nat(), fc.boolean(), (position, isTruncated) => {
      function transfer(command, payload) {
        if (command !== damagedCommand) return payload;
        if (isTruncated) return payload.subarray(0, position % payload.length);
        const index = payload.length - 1 - (position % 60);
        return payload.with(index, payload[index] ^ 1);
      }
      assert.equal(runHandshake({ transfer }), null);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
}

function createLinkEnds() {
  const keys = { linkId: 7, linkKey: generateKey(cipher) };
  const [client, server] = [true, false].map((isClient) => createLinkCipher({ ...keys, isClient }));
  const sealMessage = (text) => decodeLinkDatagram(client.seal(DatagramType.message, text)).payload;
  return { client, server, sealMessage };
}

test('a sealed message opens once', () => {
  const { server, sealMessage } = createLinkEnds();
  const payload = sealMessage('mute');
  const results = [payload, payload].map((bytes) => server.open(DatagramType.message, bytes, z.string()));
  assert.deepEqual(results, ['mute', null]);
});

test('a message that is reflected to its sender does not open', () => {
  const { client, sealMessage } = createLinkEnds();
  assert.equal(client.open(DatagramType.message, sealMessage('mute'), z.string()), null);
});

test('a message does not open as a CLOSE', () => {
  const { server, sealMessage } = createLinkEnds();
  assert.equal(server.open(DatagramType.close, sealMessage('mute'), z.string()), null);
});
