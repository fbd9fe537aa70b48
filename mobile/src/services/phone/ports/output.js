import { createError } from '@roomchoir/core/model/errors.js';
import { createStore } from 'zustand/vanilla';

import { createAudioFocus } from './audioFocus.js';
import { openRing } from './ring.js';
import { createRoute, selectMediaDevice } from './routes.js';

const CALL_POLL_INTERVAL_MS = 250;
const TRIM_RAMP_MS = 50;

/**
 * The output port. A speaker plays on the media stream with audio focus. A source plays on the alarm stream without
 * focus, scaled by `trimStore`, because the media stream is muted and its player must keep playing.
 */
export function createOutputPort({ nativeOutput, clock, AsyncStorage, trimStore }) {
  let device = selectMediaDevice(nativeOutput.getDevices());
  const store = createStore(() => ({ route: createRoute(device), devices: [], isInterrupted: false }));
  /** `{ ring, onReset }`, where `onReset` is `null` until the core has the ring and after it has been called. */
  let current = null;

  const focus = createAudioFocus({
    nativeOutput,
    clock,
    onInterruption(isInterrupted) {
      store.setState({ isInterrupted });
      if (!isInterrupted) resetRing();
    },
    // By now the core has faded out. Our own silent track would count as an active player for ever.
    onPoll: () => current?.ring.close(),
  });

  function resetRing() {
    if (!current) return;
    const { ring, onReset } = current;
    ring.close();
    // A new ring would take the focus from the app that interrupted.
    if (store.getState().isInterrupted) return;
    current = null;
    onReset?.();
  }

  function refreshRoute() {
    const previousDevice = device;
    device = selectMediaDevice(nativeOutput.getDevices());
    if (device.id === previousDevice.id) return;
    store.setState({ route: createRoute(device) });
    resetRing();
  }

  function handleRingReset({ ringId }) {
    refreshRoute();
    if (current?.ring.id === ringId) resetRing();
  }

  function setCallState(isInCall) {
    if (isInCall === store.getState().isInterrupted) return;
    store.setState({ isInterrupted: isInCall });
    if (!isInCall) resetRing();
  }

  function releaseRing(ring) {
    ring.close();
    if (current?.ring === ring) current = null;
    if (current) return;
    focus.endInterruption();
    focus.scheduleAbandon();
    setCallState(false);
  }

  function createSourceRing(ring) {
    let gain = 0;
    const applyGain = (rampMs) => ring.setGain(gain * trimStore.getState().gain, rampMs);
    const unsubscribeTrim = trimStore.subscribe(() => applyGain(TRIM_RAMP_MS));
    const pollCallState = () => setCallState(nativeOutput.getAudioActivity().isInCall);
    const stopCallPolling = clock.startTicks(CALL_POLL_INTERVAL_MS, pollCallState);
    return {
      ...ring,
      setGain(newGain, rampMs) {
        gain = newGain;
        applyGain(rampMs);
      },
      close() {
        unsubscribeTrim();
        stopCallPolling();
        releaseRing(ring);
      },
    };
  }

  async function open({ usage, onReset }) {
    const isSource = usage === 'source';
    let ring = null;
    try {
      if (isSource) focus.abandon();
      else if (!(await focus.request())) throw new Error('The system refused the audio focus.');
      refreshRoute();
      const target = { stream: isSource ? 'alarm' : 'media', deviceId: device.id, routeKey: createRoute(device).key };
      ring = await openRing({ nativeOutput, clock, AsyncStorage }, target);
      if (device.id !== target.deviceId) throw new Error(`Route ${target.routeKey} changed while its ring opened.`);
      current = { ring, onReset: null };
      await ring.waitUntilStarted();
      current = { ring, onReset };
    } catch (error) {
      ring?.close();
      if (current?.ring === ring) current = null;
      focus.scheduleAbandon();
      throw createError('outputUnavailable', error.message);
    }
    return isSource ? createSourceRing(ring) : { ...ring, close: () => releaseRing(ring) };
  }

  const subscriptions = [
    nativeOutput.addListener('onDevicesChange', refreshRoute),
    nativeOutput.addListener('onRingReset', handleRingReset),
  ];

  function close() {
    subscriptions.forEach((subscription) => subscription.remove());
    focus.abandon();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    open,
    reclaim: focus.endInterruption,
    interruptPlayers: focus.interruptPlayers,
    close,
  };
}
