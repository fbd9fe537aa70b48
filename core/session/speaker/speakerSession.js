import { PEER_LOST_TIMEOUT_MS } from '../../model/limits.js';
import { convertVolumeToGain } from '../../output/volume.js';
import { describeLinkPeer } from '../../peers/peerList.js';
import { shareStructure, updateStore } from '../../stores/updateStore.js';
import { createStreamReceiver } from '../../stream/receiver.js';
import { createLocalRoom } from '../localRoom.js';
import { publishIdle } from '../publishIdle.js';
import { createSleepTimer } from '../sleepTimer.js';
import { getSilenceTimeoutMs, OUTAGE_SILENCE_MS, SESSION_POLL_INTERVAL_MS } from '../timing.js';

/** Plays for the host of `link`, who has this device's consent. Holds `sessions.speaker` until it ends. */
export function startSpeakerSession(context, link, invitation) {
  const { ports, stores, scheduler, sessions, output, peerList, messages, sessionStats, postNotice } = context;
  const hostSleepTimer = createSleepTimer(context);
  const usedGrantIds = new Set();
  let hostStatus = invitation.hostStatus;
  let receiver = null;
  let grantId = null;
  let streamState = 'connecting';
  let revision = 0;
  let sentStatus = null;

  hostSleepTimer.setRemainingMs(hostStatus.sleepRemainingMs);
  const room = createLocalRoom(context, {
    usage: 'speaker',
    initialConfig: invitation.config,
    getSessionGain: () => convertVolumeToGain(hostStatus.masterVolume) * hostSleepTimer.getFadeGain(),
    onChange: handleRoomChange,
  });
  const cancelPolling = scheduler.startInterval(poll, SESSION_POLL_INTERVAL_MS);

  const getHostName = () => peerList.getDisplayName(link.peer.id);

  function getState() {
    if (streamState === 'reconnecting' || !stores.network.getState().isConnected) return 'reconnecting';
    if (stores.output.getState().pauseReason) return 'paused';
    return hostStatus.isCaptureBlocked ? 'captureBlocked' : streamState;
  }

  function publish() {
    const host = { ...describeLinkPeer(link), name: hostStatus.name, role: 'source' };
    const isHostLost = link.getSilenceMs() >= PEER_LOST_TIMEOUT_MS;
    peerList.setSessionOverrides({ [host.id]: { ...host, state: isHostLost ? 'lost' : 'available' } });
    const { volume, muted, channel } = room.getStatus();
    const endTimes = [room.sleepTimer.getEndsAt(), hostSleepTimer.getEndsAt()].filter((endsAt) => endsAt !== null);
    const speaker = {
      hostId: host.id,
      hostName: getHostName(),
      state: getState(),
      volume,
      muted,
      channel,
      canUseRemote: hostStatus.canUseRemote,
      sleepEndsAt: endTimes.length > 0 ? Math.min(...endTimes) : null,
    };
    updateStore(stores.session, { role: 'speaker', source: null, speaker });
  }

  function handleRoomChange() {
    const status = shareStructure(sentStatus, { ...room.getStatus(), revision, endsAt: room.sleepTimer.getEndsAt() });
    if (status === sentStatus) return;
    sentStatus = status;
    link.setSilenceTimeoutMs(getSilenceTimeoutMs(ports.info.platform, status.pauseReason));
    const { endsAt, ...body } = status;
    link.sendCoalesced('roomStatus', { ...body, sleepRemainingMs: room.sleepTimer.getRemainingMs() });
    publish();
  }

  function closeReceiver() {
    output.setStream(null);
    receiver?.close();
  }

  function handleGrant(grant) {
    if (grant.id === grantId) {
      receiver.updateGrant(grant);
    } else if (!usedGrantIds.has(grant.id)) {
      closeReceiver();
      grantId = grant.id;
      usedGrantIds.add(grantId);
      receiver = createStreamReceiver({ ports, grant, endpoint: link.getEndpoint() });
      output.setStream(receiver);
    }
  }

  function handleHostStatus(status) {
    hostStatus = status;
    context.savedDevices.update(link.peer.id, { name: status.name });
    hostSleepTimer.setRemainingMs(status.sleepRemainingMs);
    room.applyGain();
    publish();
  }

  function handleRoomChanges({ revision: hostRevision, ...changes }) {
    revision = hostRevision;
    room.update(changes);
  }

  function handleLinkClose(reason) {
    const name = getHostName();
    end(reason);
    if (reason === 'sleepTimer') postNotice('sleepTimerEnded');
    else if (reason === 'timeout' && !stores.network.getState().isConnected) postNotice('networkLost');
    else if (reason === 'timeout') postNotice('hostLost', { name });
    else if (!stores.prompts.getState().takeover?.isWaiting) postNotice('hostStopped', { name });
  }

  function pollReceiver() {
    link.reportStreamSilence(receiver.getSilenceUs());
    receiver.setEndpoint(link.getEndpoint());
    const { level, bufferMs, state, room: roomStats } = receiver.getStats();
    const byId = { [context.getSelfId()]: { ...roomStats, latencyMs: room.getStatus().latencyMs } };
    streamState = state;
    sessionStats.publish({ level, bufferMs, slowRoomId: null, byId });
  }

  function poll() {
    if (room.sleepTimer.hasEnded()) {
      end('sleepTimer');
      postNotice('sleepTimerEnded');
      return;
    }
    room.poll();
    if (receiver) pollReceiver();
    publish();
  }

  /** `shouldPublish` is false when another session follows at once. */
  function end(reason, { shouldPublish = true } = {}) {
    sessions.speaker = null;
    cancelPolling();
    link.close(reason);
    closeReceiver();
    room.close();
    context.savedDevices.refreshEndpoint(link);
    if (shouldPublish) publishIdle(context);
  }

  sessions.speaker = {
    hostId: link.peer.id,
    isHostSilent: () => link.getSilenceMs() > OUTAGE_SILENCE_MS,
    updateRoom: room.update,
    getOwnSleepRemainingMs: room.sleepTimer.getRemainingMs,
    setOwnSleepRemainingMs: room.setSleepRemainingMs,
    sendFeatureMessage: (message) => link.send('feature', message),
    end,
  };
  const handlers = {
    grant: handleGrant,
    hostStatus: handleHostStatus,
    roomChanges: handleRoomChanges,
    feature: messages.dispatchHostMessage,
  };
  link.listen(handlers, handleLinkClose);
  context.savedDevices.rememberLinkPeer(link, hostStatus.name);
  // The first status is the answer to the invitation.
  handleRoomChange();
}
