import { openCountedBox, readBoxCounter, sealCountedBox } from './box.js';
import { decodeJson, encodeJson } from './bytes.js';
import { LAST_HANDSHAKE_COUNTER } from './curveHandshake.js';
import { DatagramType, encodeLinkDatagram } from './datagram.js';

// The label authenticates the direction and the type, so a datagram can be neither reflected nor retyped.
const CLIENT_LABELS = { [DatagramType.message]: 'CurveZMQMESSAGEC', [DatagramType.close]: 'RoomchoirCLOSE-C' };
const SERVER_LABELS = { [DatagramType.message]: 'CurveZMQMESSAGES', [DatagramType.close]: 'RoomchoirCLOSE-S' };

/** Seals and opens the MESSAGE and CLOSE datagrams of one end of a link. */
export function createLinkCipher({ linkId, linkKey, isClient }) {
  const sendLabels = isClient ? CLIENT_LABELS : SERVER_LABELS;
  const receiveLabels = isClient ? SERVER_LABELS : CLIENT_LABELS;
  let sendCounter = LAST_HANDSHAKE_COUNTER;
  let receiveCounter = LAST_HANDSHAKE_COUNTER;

  function seal(type, value) {
    sendCounter += 1;
    return encodeLinkDatagram(type, linkId, sealCountedBox(linkKey, sendLabels[type], sendCounter, encodeJson(value)));
  }

  /** Returns null for a payload that is forged, invalid, or not newer than every payload opened before. */
  function open(type, payload, schema) {
    const counter = readBoxCounter(payload);
    if (counter <= receiveCounter) return null;
    const plaintext = openCountedBox(linkKey, receiveLabels[type], payload);
    if (!plaintext) return null;
    receiveCounter = counter;
    return decodeJson(plaintext, schema);
  }

  return { seal, open };
}
