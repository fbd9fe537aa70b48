import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { createMessageDecoder, encodeMessage } from '../../../desktop/macos/framing.js';
import { HELPER_EVENTS, HELPER_METHODS } from '../../../desktop/macos/helperProtocol.js';
import { SCRIPTED_METHODS } from './support/scriptedHelper.js';

const swiftText = readFileSync(new URL('../../../desktop/macos/helper/RequestHandler.swift', import.meta.url), 'utf8');
const findAll = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

test("the Swift helper has the protocol's methods and parameters", () => {
  const cases = [...swiftText.matchAll(/case "(\w+)":(.*?)(?=case "|default:)/gs)];
  const methods = cases.map(([, name, body]) => [name, findAll(body, /getValue\("(\w+)"\)/g)]);
  assert.deepEqual(Object.fromEntries(methods), HELPER_METHODS);
});

test("the Swift helper sends the protocol's events", () => {
  assert.deepEqual(new Set(findAll(swiftText, /event"?: "(\w+)"/g)), new Set(HELPER_EVENTS));
});

test("the scripted helper has the protocol's methods", () => {
  assert.deepEqual(Object.keys(SCRIPTED_METHODS), Object.keys(HELPER_METHODS));
});

test('messages survive being split at any byte', () => {
  const expected = [
    [{ label: 'Küche' }, Float32Array.of(0.5, -1)],
    [{ id: 1 }, Float32Array.of()],
  ];
  const bytes = Buffer.concat(expected.map((message) => encodeMessage(...message)));
  for (let splitIndex = 0; splitIndex <= bytes.length; splitIndex += 1) {
    const messages = [];
    const decodeChunk = createMessageDecoder((...message) => messages.push(message));
    decodeChunk(bytes.subarray(0, splitIndex));
    decodeChunk(bytes.subarray(splitIndex));
    assert.deepEqual(messages, expected);
  }
});
