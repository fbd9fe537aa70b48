import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { CHUNK_BYTES } from '../audio/format.js';
import { createReplayWindow } from '../stream/replayWindow.js';
import { decodeReportRequests, decodeReportStatus, encodeReport } from '../stream/reportPayload.js';
import { decodeAudio, decodeBeacon, encodeAudio, encodeBeacon } from '../stream/sourcePayload.js';

const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 20_481, numRuns: 200 });
const createRecord = (fields) => fc.record(fields, { noNullPrototype: true });

const float32 = fc.float({ noNaN: true, noDefaultInfinity: true });
const timeUs = fc.double({ min: -1e15, max: 1e15, noNaN: true });
const uint16 = fc.nat(0xffff);
const uint32 = fc.integer({ min: 0, max: 0xffffffff });
const prefix = createRecord({
  chunkId: uint32,
  timeUs,
  stampLag: uint16,
  stampUs: timeUs,
  change: createRecord({ startUs: timeUs, fromMs: float32, toMs: uint16, durationSeconds: uint16 }),
});

function isFiniteThroughout(value) {
  if (typeof value === 'number') return Number.isFinite(value);
  return value === null || typeof value !== 'object' || Object.values(value).every(isFiniteThroughout);
}

test('an audio payload decodes to what was encoded', () => {
  const chunk = createRecord({
    pcmBytes: fc.uint8Array({ minLength: CHUNK_BYTES, maxLength: CHUNK_BYTES }),
    captureDrift: fc.float({ min: -(2 ** -10), max: 2 ** -10, noNaN: true }),
    segment: fc.nat(255),
    wasHeld: fc.boolean(),
  });
  assertProperty(createRecord({ prefix, chunk }), (message) => {
    message.chunk.captureTimeUs = message.prefix.timeUs;
    assert.deepEqual(decodeAudio(encodeAudio(message.prefix, message.chunk)), message);
  });
});

test('a beacon decodes to the answers for one speaker only', () => {
  const answers = fc.array(createRecord({ keyId: fc.nat(3), reportNumber: uint16, receiveTimeUs: timeUs }));
  assertProperty(createRecord({ prefix, answers }), (message) => {
    const expected = { prefix: message.prefix, answers: message.answers.filter((answer) => answer.keyId === 1) };
    assert.deepEqual(decodeBeacon(encodeBeacon(message.prefix, message.answers), 1), expected);
  });
});

test('a report decodes to what was encoded', () => {
  const flagNames = ['isSynchronized', 'isPlaying', 'isAudioBlocked'];
  const figureNames = ['neededBufferMs', 'leadMs', 'syncErrorUs', 'ratePpm', 'lossPercent', 'roundTripUs', 'driftPpm'];
  const status = createRecord({
    ...Object.fromEntries(flagNames.map((name) => [name, fc.boolean()])),
    ...Object.fromEntries(figureNames.map((name) => [name, float32])),
    clockOffsetUs: timeUs,
  });
  const requests = createRecord({ isPing: fc.boolean(), audioKeyId: uint16, missingChunkIds: fc.array(uint32) });
  assertProperty(createRecord({ status, requests }), (message) => {
    const payload = encodeReport(message.status, message.requests);
    assert.deepEqual({ status: decodeReportStatus(payload), requests: decodeReportRequests(payload) }, message);
  });
});

test('arbitrary bytes decode to null or to finite numbers', () => {
  const length = fc.oneof(fc.nat(1200), fc.constantFrom(39, 43, 44, 56, 1004));
  const pattern = fc.array(fc.oneof(fc.nat(255), fc.constantFrom(0, 0x7f, 0xff)), { minLength: 1 });
  assertProperty(length, pattern, (byteCount, values) => {
    const payload = Uint8Array.from({ length: byteCount }, (unused, index) => values[index % values.length]);
    const status = decodeReportRequests(payload) && decodeReportStatus(payload);
    assert.ok(isFiniteThroughout([decodeAudio(payload), decodeBeacon(payload, 0xffff), status]));
  });
});

test('the replay window accepts no counter twice', () => {
  assertProperty(fc.array(fc.nat(20), { maxLength: 100 }), (steps) => {
    const replayWindow = createReplayWindow();
    const counters = steps.map((step) => 2 ** 32 - 1000 + 512 * step);
    const accepted = counters.filter((counter) => replayWindow.acceptCounter(counter, 0));
    assert.equal(new Set(accepted).size, accepted.length);
  });
});
