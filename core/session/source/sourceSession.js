import { REJOIN_TIMEOUT_MS } from '../../model/limits.js';
import { convertVolumeToGain } from '../../output/volume.js';
import { updateStore } from '../../stores/updateStore.js';
import { createStreamSender } from '../../stream/sender.js';
import { createLocalRoom } from '../localRoom.js';
import { createSleepTimer } from '../sleepTimer.js';
import { SESSION_POLL_INTERVAL_MS } from '../timing.js';
import { createMemberList } from './memberList.js';
import { createSourceView } from './sourceView.js';

/** How long a player has to obey the pause that ends a sleep timer. A later silence may be a gap between tracks. */
const PAUSE_TIMEOUT_MS = 5000;

/**
 * A source whose capture is running. `stopSharing(noticeCode?)` is called when the session has to end without the
 * user's tap.
 */
export function createSourceSession(context, { id, startedAt, stopSharing }) {
  const { ports, stores, scheduler, capabilities, output, savedDevices, getSelfId, postNotice } = context;
  const selfId = getSelfId();
  const sleepTimer = createSleepTimer(context);
  let { masterVolume, sourcePlaysAlong } = stores.preferences.getState();
  let isCaptureBlocked = false;
  let disconnectedMs = null;
  let isSilencedByTimer = false;
  let pauseDeadlineMs = -Infinity;

  const sender = createStreamSender({
    ports,
    bufferMode: stores.settings.getState().bufferMode,
    onGrant: (speakerId, grant) => members.get(speakerId)?.send('grant', grant),
  });
  const members = createMemberList(context, { sender, getHostStatus, onChange: publish });
  const room = createLocalRoom(context, {
    usage: 'source',
    initialConfig: { ...savedDevices.getRoomConfig(selfId), volume: stores.preferences.getState().localVolume },
    getSessionGain: () => (sourcePlaysAlong ? convertVolumeToGain(masterVolume) * sleepTimer.getFadeGain() : 0),
    onChange: publish,
  });
  const view = createSourceView(context, { sender, members, room });

  function getHostStatus() {
    return {
      name: stores.identity.getState().name,
      masterVolume,
      isCaptureBlocked,
      canUseRemote: capabilities.canControlMedia && stores.preferences.getState().allowRemote,
      sleepRemainingMs: sleepTimer.getRemainingMs(),
    };
  }

  function publish() {
    view.publishSession({
      id,
      startedAt,
      state: isCaptureBlocked ? 'captureBlocked' : 'live',
      isWaitingForNetwork: disconnectedMs !== null,
      sourcePlaysAlong,
      masterVolume,
      sleepEndsAt: sleepTimer.getEndsAt(),
    });
  }

  function announceChange() {
    room.applyGain();
    members.sendHostStatus();
    publish();
  }

  function setMasterVolume(volume) {
    masterVolume = volume;
    announceChange();
  }

  function setCaptureBlocked(isBlocked) {
    isCaptureBlocked = isBlocked;
    sender.setCaptureBlocked(isBlocked);
    announceChange();
  }

  function setSleepRemainingMs(remainingMs) {
    sleepTimer.setRemainingMs(remainingMs);
    announceChange();
  }

  function setPlaysAlong(playsAlong) {
    sourcePlaysAlong = playsAlong;
    isSilencedByTimer = false;
    sender.setLocalAudible(playsAlong);
    room.applyGain();
    publish();
  }

  function inviteSpeakers(speakerIds) {
    if (speakerIds.length > 0) isSilencedByTimer = false;
    members.invite(speakerIds);
  }

  function updateRoom(roomId, changes) {
    if (roomId !== selfId) {
      members.get(roomId).update(changes);
      return;
    }
    room.update(changes);
    savedDevices.saveRoomConfig(selfId, changes);
    updateStore(stores.preferences, { localVolume: room.getStatus().volume });
  }

  function handleNetworkChange({ isConnected }) {
    disconnectedMs = isConnected ? null : (disconnectedMs ?? scheduler.getTimeMs());
    sender.setPaused(!isConnected);
    publish();
  }

  function handlePreferencesChange({ localVolume, allowRemote, masterVolume: nextMasterVolume }, previous) {
    if (nextMasterVolume !== masterVolume) setMasterVolume(nextMasterVolume);
    if (localVolume !== room.getStatus().volume) room.update({ volume: localVolume });
    if (allowRemote !== previous.allowRemote) members.sendHostStatus();
  }

  /** Ending the capture would give the music back to this device's loudspeaker, so it goes on until the music stops. */
  function handleSleepTimerEnd() {
    setPlaysAlong(false);
    isSilencedByTimer = true;
    room.setSleepRemainingMs(null);
    if (sleepTimer.hasEnded()) {
      members.removeAll('sleepTimer');
      setSleepRemainingMs(null);
      ports.media?.sendCommand('pause');
      pauseDeadlineMs = scheduler.getTimeMs() + PAUSE_TIMEOUT_MS;
    }
    postNotice('sleepTimerEnded');
  }

  function stopWhenDue() {
    const nowMs = scheduler.getTimeMs();
    if (isSilencedByTimer) {
      const hasPaused = nowMs < pauseDeadlineMs && stores.stats.getState().level === 0;
      if (ports.media && hasPaused) stopSharing();
    } else if (disconnectedMs !== null && nowMs - disconnectedMs >= REJOIN_TIMEOUT_MS) {
      stopSharing('networkLost');
    }
  }

  function poll() {
    members.poll();
    room.poll();
    view.publishStats();
    if (sleepTimer.hasEnded() || room.sleepTimer.hasEnded()) handleSleepTimerEnd();
    else stopWhenDue();
  }

  const cleanups = [
    scheduler.startInterval(poll, SESSION_POLL_INTERVAL_MS),
    stores.network.subscribe(handleNetworkChange),
    stores.preferences.subscribe(handlePreferencesChange),
    stores.peers.subscribe(publish),
    stores.identity.subscribe(members.sendHostStatus),
    stores.settings.subscribe((state, previous) => {
      if (state.bufferMode !== previous.bufferMode) sender.setBufferMode(state.bufferMode);
    }),
  ];

  function start() {
    sender.setLocalAudible(sourcePlaysAlong);
    output.setStream(sender);
    handleNetworkChange(stores.network.getState());
  }

  function close() {
    for (const cleanup of cleanups) cleanup();
    members.removeAll('stopped');
    output.setStream(null);
    sender.close();
    room.close();
  }

  return {
    start,
    close,
    pushCapture: sender.pushCapture,
    inviteSpeakers,
    removeSpeaker: members.remove,
    hasRoom: (roomId) => roomId === selfId || Boolean(members.get(roomId)?.getStatus()),
    sendFeatureMessage: (roomId, message) => members.get(roomId).send('feature', message),
    updateRoom,
    setCaptureBlocked,
    setPlaysAlong,
    setSleepRemainingMs,
    setOwnSleepRemainingMs: room.setSleepRemainingMs,
  };
}
