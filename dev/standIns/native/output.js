import { CHANNEL_COUNT } from '@roomchoir/core/audio/format.js';

import { getCurrentFrame, readOutputTimestamp } from '../../audio/audioContext.js';
import { createBatcher } from '../../server/batcher.mjs';
import { createEventModule } from '../eventModule.js';

/** Each ring is an AudioWorkletNode. Its frame 0 is the context's frame at which it was opened. */
export function createOutputModule(hardware) {
  const { context, store } = hardware;
  const { addListener, emit } = createEventModule();
  const rings = new Map();
  let lastRingId = 0;
  let hasFocus = false;

  function loseFocus() {
    if (!hasFocus) return;
    hasFocus = false;
    emit('onFocusChange', { hasFocus });
  }

  store.subscribe((state, previous) => {
    if (state.isBluetoothConnected !== previous.isBluetoothConnected) emit('onDevicesChange');
    if ((state.isInCall && !previous.isInCall) || (state.isMusicPlaying && !previous.isMusicPlaying)) loseFocus();
  });

  function getDevices() {
    const { isBluetoothConnected } = store.getState();
    const { address, label } = hardware.bluetoothSpeaker;
    const builtin = {
      id: '1',
      kind: 'builtin',
      address: '',
      label: hardware.modelName,
      isActive: !isBluetoothConnected,
    };
    return isBluetoothConnected ? [builtin, { id: '2', kind: 'bluetooth', address, label, isActive: true }] : [builtin];
  }

  async function requestFocus() {
    hasFocus = !store.getState().isInCall;
    if (hasFocus) hardware.player.pause();
    return hasFocus;
  }

  async function abandonFocus() {
    hasFocus = false;
  }

  async function openRing(stream, deviceId) {
    await context.resume();
    const node = new AudioWorkletNode(context, 'ring', { numberOfInputs: 0, outputChannelCount: [CHANNEL_COUNT] });
    node.connect(hardware.room.streams[stream]);
    // Each message wakes the audio thread, which preempts this one.
    const sendCommand = createBatcher(queueMicrotask, (commands) => node.port.postMessage(commands));
    lastRingId += 1;
    rings.set(lastRingId, { node, sendCommand, deviceId, firstFrame: getCurrentFrame(context) });
    return { ringId: lastRingId, sampleRate: context.sampleRate };
  }

  function writeRing(ringId, frame, pcm) {
    const ring = rings.get(ringId);
    ring?.sendCommand({ type: 'write', frame: ring.firstFrame + frame, pcm: pcm.slice() });
  }

  function setRingGain(ringId, gain, rampMs) {
    rings.get(ringId)?.sendCommand({ type: 'gain', gain, rampMs });
  }

  function readRingPosition(ringId) {
    const ring = rings.get(ringId);
    const timestamp = readOutputTimestamp(context);
    if (!ring || !timestamp || timestamp.frame < ring.firstFrame) return null;
    const presentedFrame = timestamp.frame - ring.firstFrame;
    const presentedTimeUs = hardware.toDeviceTimeUs(timestamp.timeUs);
    return {
      deviceId: ring.deviceId,
      renderedFrame: getCurrentFrame(context) - ring.firstFrame,
      headFrame: presentedFrame,
      headTimeUs: presentedTimeUs - context.outputLatency * 1e6,
      presentedFrame,
      presentedTimeUs,
    };
  }

  function closeRing(ringId) {
    const ring = rings.get(ringId);
    ring?.sendCommand({ type: 'close' });
    ring?.node.disconnect();
    rings.delete(ringId);
  }

  return {
    addListener,
    getDevices,
    getAudioActivity: () => ({ isInCall: store.getState().isInCall, isPlayerActive: hardware.player.isActive() }),
    writeRing,
    setRingGain,
    readRingPosition,
    closeRing,
    requestFocus,
    abandonFocus,
    openRing,
  };
}
