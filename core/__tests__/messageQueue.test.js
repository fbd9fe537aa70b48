import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { DatagramType, MAX_DATAGRAM_BYTES } from '../protocol/datagram.js';
import { createLinkCipher } from '../protocol/linkCipher.js';
import { createMessageQueue } from '../protocol/messageQueue.js';

const PARAMETERS = { seed: 1, numRuns: 200 };
const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' });
const stepArbitrary = fc.record({
  action: fc.constantFrom('enqueue', 'transmit', 'deliver'),
  sideIndex: fc.nat(1),
  frameIndex: fc.nat(),
  text: textArbitrary,
});

const createSide = () => ({ queue: createMessageQueue(), sent: [], received: [], frames: [] });
const deliver = (frame, side) => side.received.push(...side.queue.acceptFrame(frame));

test('messages arrive in order and exactly once, however frames are lost, repeated and reordered', () => {
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), (steps) => {
    const sides = [createSide(), createSide()];
    for (const { action, sideIndex, frameIndex, text } of steps) {
      const { queue, sent, frames } = sides[sideIndex];
      if (action === 'enqueue') {
        queue.enqueue('text', { text });
        sent.push(['text', { text }]);
      } else if (action === 'transmit') {
        frames.push(queue.createFrame());
      } else if (frames.length > 0) {
        deliver(frames[frameIndex % frames.length], sides[1 - sideIndex]);
      }
    }
    for (let count = 0; count < 2 * steps.length; count += 1) {
      deliver(sides[count % 2].queue.createFrame(), sides[1 - (count % 2)]);
    }
    assert.deepEqual([sides[1].received, sides[0].received], [sides[0].sent, sides[1].sent]);
  });
  fc.assert(property, PARAMETERS);
});

test('a sealed frame never exceeds the datagram limit', () => {
  const cipher = createLinkCipher({ linkId: 1, linkKey: new Uint8Array(32), isClient: true });
  const property = fc.property(fc.array(textArbitrary, { minLength: 20 }), (texts) => {
    const queue = createMessageQueue();
    for (const text of texts) queue.enqueue('text', { text });
    const frame = { ...queue.createFrame(), receivedCount: 2 ** 32, firstIndex: 2 ** 32 };
    assert.ok(cipher.seal(DatagramType.message, frame).length <= MAX_DATAGRAM_BYTES);
  });
  fc.assert(property, PARAMETERS);
});

test('a message that cannot fit one datagram is refused', () => {
  assert.throws(() => createMessageQueue().enqueue('text', { text: 'x'.repeat(MAX_DATAGRAM_BYTES) }), RangeError);
});

test('coalesced bodies merge into one message, ahead of a later message', () => {
  const queue = createMessageQueue();
  queue.coalesce('changes', { volume: 1, muted: true });
  queue.coalesce('changes', { volume: 2 });
  queue.enqueue('cue', {});
  assert.deepEqual(queue.createFrame().messages, [
    ['changes', { volume: 2, muted: true }],
    ['cue', {}],
  ]);
});
