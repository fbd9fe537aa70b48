import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CHUNK_FRAMES } from '../audio/format.js';
import { createPacketizer } from '../audio/packetizer.js';

const FRAMES_PER_MS = 48;

/** A pipe whose samples count the milliseconds written, read by a packetizer on virtual time. */
function createPipe() {
  const chunks = [];
  let nowUs = 1e9;
  let writtenMs = 0;
  const onChunk = ({ pcmBytes, captureTimeUs, segment }) =>
    chunks.push({ contentMs: pcmBytes[0] + 256 * pcmBytes[1], captureTimeUs, segment, emitTimeUs: nowUs });
  const packetizer = createPacketizer({ clock: { getTimeUs: () => nowUs }, onChunk });

  function write(durationMs) {
    const getSample = (unused, index) => writtenMs + Math.floor(index / (2 * FRAMES_PER_MS));
    const pcm = Int16Array.from({ length: 2 * durationMs * FRAMES_PER_MS }, getSample);
    writtenMs += durationMs;
    return packetizer.pushCapture({ pcm, timeUs: null });
  }

  function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1) {
      nowUs += 1000;
      if (nowUs % 10_000 === 0) packetizer.tick(nowUs);
    }
  }

  function writeLive(durationMs, blockMs = 10) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += blockMs) {
      advanceTime(blockMs);
      write(blockMs);
    }
  }

  const dropAudio = (durationMs) => (writtenMs += durationMs);
  const countSegments = () => new Set(chunks.map((chunk) => chunk.segment)).size;
  const getQueuedMs = () => writtenMs - chunks.at(-1).contentMs - CHUNK_FRAMES / FRAMES_PER_MS;
  return { chunks, write, dropAudio, advanceTime, writeLive, countSegments, getQueuedMs };
}

function assertNothingLost({ chunks, countSegments }) {
  assert.equal(countSegments(), 1);
  assert.ok(chunks.every((chunk, index) => chunk.contentMs === 5 * index));
}

test('a live writer is sent without delay in one segment', () => {
  const pipe = createPipe();
  pipe.writeLive(5000);
  assertNothingLost(pipe);
  assert.equal(pipe.getQueuedMs(), 0);
});

test('a one-off backlog is skipped, so that it adds no lasting delay', () => {
  const pipe = createPipe();
  pipe.write(200);
  pipe.writeLive(2000);
  assert.equal(pipe.countSegments(), 2);
  assert.equal(pipe.getQueuedMs(), 0);
});

test('a writer that stays ahead is paced to real time and loses nothing', () => {
  const pipe = createPipe();
  for (let blockCount = 0; blockCount < 50; blockCount += 1) pipe.advanceTime(pipe.write(340));
  assertNothingLost(pipe);
  assert.ok(pipe.getQueuedMs() <= 1000);
  assert.ok(pipe.chunks.every((chunk) => Math.abs(chunk.captureTimeUs - chunk.emitTimeUs) <= 20_000));
});

test('a writer at twice real time loses nothing before back-pressure reaches it', () => {
  const pipe = createPipe();
  for (let blockCount = 0; blockCount < 500; blockCount += 1) pipe.advanceTime(Math.max(10, pipe.write(20)));
  assertNothingLost(pipe);
});

test('a writer of half-second blocks loses nothing', () => {
  const pipe = createPipe();
  pipe.writeLive(10_000, 500);
  assertNothingLost(pipe);
});

test('a stalled writer that catches up stays in its segment', () => {
  const pipe = createPipe();
  pipe.writeLive(1000);
  pipe.advanceTime(150);
  for (let blockCount = 0; blockCount < 15; blockCount += 1) pipe.write(10);
  pipe.writeLive(1000);
  assertNothingLost(pipe);
});

test('audio after a gap starts a segment whose capture time is its arrival', () => {
  const pipe = createPipe();
  pipe.writeLive(1000);
  pipe.advanceTime(500);
  pipe.writeLive(1000);
  const lastChunk = pipe.chunks.at(-1);
  assert.equal(pipe.countSegments(), 2);
  assert.equal(Math.round((lastChunk.emitTimeUs - lastChunk.captureTimeUs) / 1000), 5);
});

for (const droppedMs of [20, 700]) {
  test(`the ${droppedMs} ms that a full pipe dropped fall between two segments`, () => {
    const pipe = createPipe();
    pipe.writeLive(1000);
    pipe.advanceTime(320 + droppedMs);
    pipe.write(320);
    pipe.dropAudio(droppedMs);
    pipe.writeLive(1000);
    const isSplice = (chunk, index) =>
      chunk.segment === pipe.chunks[index].segment && chunk.contentMs !== pipe.chunks[index].contentMs + 5;
    assert.deepEqual(pipe.chunks.slice(1).filter(isSplice), []);
    assert.equal(pipe.getQueuedMs(), 0);
  });
}
