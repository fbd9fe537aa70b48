import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { endpointSchema, parseTypedEndpoint } from '../model/endpoint.js';
import { PLATFORMS, ROLES } from '../model/limits.js';
import { coerceName, nameSchema } from '../model/schemas.js';
import { concatBytes, encodeJson } from '../protocol/bytes.js';
import { decodeCloneProof, encodeCloneProof } from '../protocol/cloneProof.js';
import { decodeLinkDatagram, encodeLinkDatagram } from '../protocol/datagram.js';
import { decodeHeartbeat, encodeHeartbeat } from '../protocol/heartbeat.js';
import { parseMessage } from '../protocol/messages.js';
import { decodeDocument, encodeDocument, getFieldNames } from '../storage/documentCodec.js';
import { DOCUMENTS } from '../storage/documents.js';

const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 1, numRuns: 500 });
const createBytesArbitrary = (length) => fc.uint8Array({ minLength: length, maxLength: length });

const anyTextArbitrary = fc.string({ unit: 'binary', maxLength: 60, size: 'max' });
const heartbeatArbitrary = fc.record({
  version: fc.nat(255),
  publicKey: createBytesArbitrary(32),
  instanceId: createBytesArbitrary(8),
  isReplyRequested: fc.boolean(),
  name: anyTextArbitrary.map((text) => coerceName(text, 'Phone')),
  platform: fc.constantFrom(...PLATFORMS),
  role: fc.constantFrom(...ROLES),
});

test('any text from the system becomes a valid name', () => {
  assertProperty(anyTextArbitrary, (text) => {
    assert.equal(nameSchema.parse(coerceName(text, 'Phone')), coerceName(text, 'Phone'));
  });
});

test('a heartbeat decodes to what was encoded', () => {
  assertProperty(heartbeatArbitrary, (heartbeat) => {
    assert.deepEqual(decodeHeartbeat(encodeHeartbeat(heartbeat)), { ...heartbeat });
  });
});

test('a heartbeat with any byte changed decodes to null or to a valid name', () => {
  assertProperty(heartbeatArbitrary.map(encodeHeartbeat), fc.nat(), fc.nat(255), (bytes, position, value) => {
    const heartbeat = decodeHeartbeat(bytes.with(position % bytes.length, value));
    assert.ok(heartbeat === null || nameSchema.parse(heartbeat.name) === heartbeat.name);
  });
});

test('a truncated heartbeat decodes to null', () => {
  assertProperty(heartbeatArbitrary.map(encodeHeartbeat), fc.nat(), (bytes, position) => {
    assert.equal(decodeHeartbeat(bytes.subarray(0, position % bytes.length)), null);
  });
});

test('a heartbeat of a later version, with an unknown platform and role, still gives its name', () => {
  const json = encodeJson({ name: 'Watch', platform: 'wearable', role: 'relay', battery: 3 });
  assert.equal(decodeHeartbeat(concatBytes([2, 1, 0], new Uint8Array(40), json)).name, 'Watch');
});

test('any bytes are no link datagram, or one that encodes to the same bytes', () => {
  assertProperty(fc.nat(2), fc.uint8Array(), (version, rest) => {
    const bytes = concatBytes([version], rest);
    const datagram = decodeLinkDatagram(bytes);
    assert.equal(datagram !== null, version === 1 && bytes.length >= 6);
    if (datagram) assert.deepEqual(encodeLinkDatagram(datagram.type, datagram.linkId, datagram.payload), bytes);
  });
});

const createInstance = (value) => ({
  secretKey: new Uint8Array(32),
  instanceId: new Uint8Array(8).fill(value),
  startedAt: 9,
});
const CLONE_PROOF = encodeCloneProof(createInstance(1), createInstance(2).instanceId);

test('a clone proof holds for its recipient alone', () => {
  const results = [1, 2, 3].map((value) => decodeCloneProof(CLONE_PROOF, createInstance(value))?.startedAt);
  assert.deepEqual(results, [undefined, 9, undefined]);
});

test('a changed or truncated clone proof is refused', () => {
  assertProperty(fc.nat(CLONE_PROOF.length - 1), fc.boolean(), (index, isTruncated) => {
    const bytes = isTruncated ? CLONE_PROOF.subarray(0, index) : CLONE_PROOF.with(index, CLONE_PROOF[index] ^ 1);
    assert.equal(decodeCloneProof(bytes, createInstance(2)), null);
  });
});

test('arbitrary JSON is not a valid message of any type that carries data', () => {
  const types = ['invite', 'claim', 'grant', 'hostStatus', 'roomChanges', 'roomStatus', 'feature', 'constructor'];
  assertProperty(fc.constantFrom(...types), fc.jsonValue(), (type, body) => {
    assert.equal(parseMessage(type, body), null);
  });
});

test('a volume from the host is accepted only as an integer from 0 to 100', () => {
  assertProperty(fc.oneof(fc.integer({ min: -5, max: 105 }), fc.jsonValue()), (volume) => {
    const isValid = Number.isInteger(volume) && volume >= 0 && volume <= 100;
    assert.equal(parseMessage('roomChanges', { revision: 1, volume }) !== null, isValid);
  });
});

for (const [text, expected] of [
  ['192.168.1.20', { address: '192.168.1.20', port: 47800 }],
  [' 192,168,001,020 : 5000 ', { address: '192.168.1.20', port: 5000 }],
  ['１０.０.０.２', { address: '10.0.0.2', port: 47800 }],
  ['192.168.1', null],
  ['192.168.1.256', null],
  ['192.168.1.20:0', null],
  ['224.0.0.251', null],
  ['255.255.255.255', null],
]) {
  test(`the typed address "${text}" parses to ${JSON.stringify(expected)}`, () => {
    assert.deepEqual(parseTypedEndpoint(text), expected);
  });
}

test('any typed text parses to null or to a valid endpoint', () => {
  assertProperty(fc.oneof(anyTextArbitrary, fc.ipV4Extended()), (text) => {
    const endpoint = parseTypedEndpoint(text);
    assert.ok(endpoint === null || endpointSchema.safeParse(endpoint).success);
  });
});

test('text that is no document is damage, and loads nothing', () => {
  assertProperty(fc.constantFrom(...DOCUMENTS), fc.oneof(anyTextArbitrary, fc.json()), (document, text) => {
    assert.deepEqual(decodeDocument(document, text), { state: {}, isNewer: false, isDamaged: true });
  });
});

test('whatever a document held, what was loaded from it is written back undamaged', () => {
  assertProperty(fc.constantFrom(...DOCUMENTS), fc.array(fc.jsonValue()), (document, values) => {
    const data = Object.fromEntries(getFieldNames(document).map((field, index) => [field, values[index]]));
    const { state } = decodeDocument(document, JSON.stringify({ version: 1, data }));
    const expected = { state, isNewer: false, isDamaged: false };
    assert.deepEqual(decodeDocument(document, encodeDocument(document, state)), expected);
  });
});
