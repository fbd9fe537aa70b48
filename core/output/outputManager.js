import { updateStore } from '../stores/updateStore.js';
import { createRingManager, GAIN_RAMP_MS } from './ringManager.js';
import { createRouteMonitor } from './routeMonitor.js';
import { convertVolumeToGain } from './volume.js';

/** A source may have a packet to release at each tick, while a speaker's work is driven by its datagrams. */
const TICK_INTERVALS_MS = { source: 10, speaker: 25 };

/** Decides whether this device's output is open, paused and how loud, and connects the live stream to its player. */
export function createOutputManager(context) {
  const { ports, stores, scheduler } = context;
  const routeMonitor = createRouteMonitor(context);
  const ringManager = createRingManager(context, update);
  const leases = new Set();
  const listeners = new Set();
  let stream = null;
  let audible = null;
  let roomGain = 0;
  let applied = { ring: null, gain: 0 };
  let removeTickListener = null;

  function tick() {
    stream?.tick();
    ringManager.getCurrent()?.player.tick();
  }

  function getPauseReason() {
    if (leases.size === 0) return null;
    if (ports.output.getState().isInterrupted) return 'interrupted';
    if (stores.output.getState().droppedRoute) return 'routeDropped';
    return ringManager.hasOpenFailed() ? 'outputUnavailable' : null;
  }

  function applyGain(rampMs = GAIN_RAMP_MS) {
    const ring = ringManager.getCurrent()?.ring;
    const requestedGain = [...leases].find((lease) => lease.gain !== null)?.gain ?? roomGain;
    const gain = audible ? Math.min(requestedGain, convertVolumeToGain(stores.preferences.getState().volumeLimit)) : 0;
    if (!ring || (ring === applied.ring && gain === applied.gain)) return;
    applied = { ring, gain };
    ring.setGain(gain, rampMs);
  }

  // A paused ring stays open: it holds the audio focus that brings playback back, and keeps an iPhone awake.
  function update() {
    const pauseReason = getPauseReason();
    const previous = audible;
    audible = pauseReason === null ? ringManager.getCurrent() : null;
    applyGain();
    if (audible !== previous) {
      listeners.forEach((listener) => listener());
      stream?.setPlayer(getPlayer());
    }
    updateStore(stores.output, { pauseReason: getPauseReason() });
  }

  function updateLeases() {
    const usages = [...leases].map((lease) => lease.usage);
    const usage = usages.includes('source') ? 'source' : (usages[0] ?? null);
    ringManager.setUsage(usage);
    const removePreviousListener = removeTickListener;
    removeTickListener = usage && scheduler.addTickListener(tick, TICK_INTERVALS_MS[usage]);
    removePreviousListener?.();
    routeMonitor.setOutputInUse(leases.size > 0);
    update();
  }

  /** Holds the output open until `release`. `overrideGain` replaces the room's gain, under the volume limit. */
  function acquire(usage = 'speaker') {
    const lease = { usage, gain: null };
    leases.add(lease);
    updateLeases();
    return {
      overrideGain(gain) {
        lease.gain = gain;
        applyGain();
      },
      release() {
        if (leases.delete(lease)) updateLeases();
      },
    };
  }

  function getPlayer() {
    return audible?.player ?? null;
  }

  /** `nextStream` is the live sender or receiver, or null. */
  function setStream(nextStream) {
    stream?.setPlayer(null);
    stream = nextStream;
    stream?.setPlayer(getPlayer());
  }

  function setRoomGain(gain, rampMs) {
    roomGain = gain;
    applyGain(rampMs);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Lifts only the pause that the screen shows, so that reclaiming never also moves music to the loudspeaker. */
  async function resume() {
    if (ports.output.getState().isInterrupted) await ports.output.reclaim?.();
    else updateStore(stores.output, { droppedRoute: null });
  }

  const unsubscribe = ports.output.subscribe(update);
  stores.output.subscribe((state, previous) => state.droppedRoute !== previous.droppedRoute && update());
  stores.preferences.subscribe(() => applyGain());

  function close() {
    unsubscribe();
    routeMonitor.close();
    ringManager.close();
  }

  return {
    acquire,
    subscribe,
    getPlayer,
    getRing: () => audible?.ring ?? null,
    getStream: () => stream,
    setStream,
    setRoomGain,
    resume,
    close,
  };
}
