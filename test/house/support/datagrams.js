import { decodeHeartbeat } from '@roomchoir/core/protocol/heartbeat.js';

/** The PCM in one audio datagram: 240 stereo frames of 16 bits. */
export const AUDIO_PAYLOAD_BYTES = 960;

export const isAudioDatagram = ({ bytes }) => bytes.length >= AUDIO_PAYLOAD_BYTES;

/** Resolves to every datagram that is sent while `action` runs. */
export async function recordDatagrams(house, action) {
  const datagrams = [];
  const removeTap = house.network.addTap((datagram) => datagrams.push(datagram));
  await action();
  removeTap();
  return datagrams;
}

/** Resolves to the decoded content of the next heartbeat that `room` sends. */
export async function waitForHeartbeat(house, room) {
  let heartbeat = null;
  const removeTap = house.network.addTap(({ bytes, fromName }) => {
    if (fromName === room.name) heartbeat ??= decodeHeartbeat(bytes);
  });
  await house.waitUntil(() => heartbeat);
  removeTap();
  return heartbeat;
}
