import { convertVolumeToGain } from '../output/volume.js';
import { createSleepTimer } from './sleepTimer.js';
import { SESSION_POLL_INTERVAL_MS } from './timing.js';

/**
 * This device's own room for the length of one session, as source or as speaker. `getSessionGain()` is the part of the
 * gain that the source decides for all rooms, and `onChange()` is called when `getStatus()` may have changed.
 */
export function createLocalRoom(context, { usage, initialConfig, getSessionGain, onChange }) {
  const { stores, output, routeProfiles } = context;
  const sleepTimer = createSleepTimer(context);
  const lease = output.acquire(usage);
  let config = initialConfig;
  let reportedLatencyMs = output.getRing()?.getReportedLatencyMs() ?? null;

  function applyGain(rampMs) {
    const ownGain = config.muted ? 0 : convertVolumeToGain(config.volume) * sleepTimer.getFadeGain();
    output.setRoomGain(ownGain * getSessionGain(), rampMs);
  }

  /** The ring's timestamps already hold its reported latency, so only the remainder of a measured one is applied. */
  function getAdvanceUs() {
    const { measuredLatencyMs, manualOffsetMs, tunedDelayUs } = routeProfiles.getCurrent();
    const unreportedLatencyMs = measuredLatencyMs === null ? 0 : measuredLatencyMs - reportedLatencyMs;
    return (unreportedLatencyMs + manualOffsetMs) * 1000 - tunedDelayUs;
  }

  function configurePlayer() {
    const player = output.getPlayer();
    if (!player) return;
    const { channel, bassDb, trebleDb, isSmallSpeaker } = config;
    player.setShaping({ channel, bassDb, trebleDb, isSmallSpeaker });
    player.setAdvanceUs(getAdvanceUs());
  }

  function handleChange() {
    configurePlayer();
    onChange();
  }

  function update({ manualOffsetMs, ...configChanges }) {
    config = { ...config, ...configChanges };
    if (manualOffsetMs !== undefined) routeProfiles.update(routeProfiles.getCurrent().routeKey, { manualOffsetMs });
    applyGain();
    handleChange();
  }

  function setSleepRemainingMs(remainingMs) {
    sleepTimer.setRemainingMs(remainingMs);
    onChange();
  }

  function getStatus() {
    const { route, pauseReason } = stores.output.getState();
    const { manualOffsetMs, measuredLatencyMs, tunedDelayUs } = routeProfiles.getCurrent();
    return {
      ...config,
      name: stores.identity.getState().name,
      route,
      manualOffsetMs,
      measuredLatencyMs,
      tunedDelayUs,
      latencyMs: measuredLatencyMs ?? (reportedLatencyMs === null ? null : Math.round(reportedLatencyMs)),
      volumeLimit: stores.preferences.getState().volumeLimit,
      pauseReason,
    };
  }

  function handleRingChange() {
    reportedLatencyMs = output.getRing()?.getReportedLatencyMs() ?? null;
    handleChange();
  }

  /** Follows a sleep timer's fade, and a ring that learns its latency only once it plays. */
  function poll() {
    applyGain(SESSION_POLL_INTERVAL_MS);
    const ring = output.getRing();
    if (ring && ring.getReportedLatencyMs() !== reportedLatencyMs) handleRingChange();
  }

  const unsubscribers = [
    output.subscribe(handleRingChange),
    stores.saved.subscribe((state, previous) => state.routeProfiles !== previous.routeProfiles && handleChange()),
    ...[stores.output, stores.identity, stores.preferences].map((store) => store.subscribe(handleChange)),
  ];

  function close() {
    for (const unsubscribe of unsubscribers) unsubscribe();
    lease.release();
    output.setRoomGain(0);
  }

  configurePlayer();
  applyGain();

  return { update, applyGain, poll, getStatus, sleepTimer, setSleepRemainingMs, close };
}
