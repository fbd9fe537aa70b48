import { pickKeys } from '../../model/collections.js';
import { PEER_LOST_TIMEOUT_MS } from '../../model/limits.js';
import { roomChangesSchema } from '../../model/schemas.js';
import { describeLinkPeer } from '../../peers/peerList.js';
import { createSleepTimer } from '../sleepTimer.js';
import { getSilenceTimeoutMs, OUTAGE_SILENCE_MS } from '../timing.js';

/** While reports arrive, audio follows them, wherever a control datagram came from. This is three of them. */
const REDIRECT_SILENCE_US = 300_000;
const EDITABLE_FIELDS = Object.keys(roomChangesSchema.shape);

/**
 * The source's side of one speaker, from the invitation on. `onEnd(reason)` is called when the speaker ends it, with a
 * close reason or `unreachable`.
 */
export function inviteMember(context, { id, sender, getHostStatus, onJoin, onChange, onEnd }) {
  const { links, peerTable, presence, savedDevices, messages } = context;
  const sleepTimer = createSleepTimer(context);
  let link = null;
  /** Stays open until the new invitation is answered, so that a speaker that did not restart keeps its consent. */
  let replacedLink = null;
  let invitedConfig = null;
  let instanceId = null;
  let cancelConnect = null;
  /** Null until the speaker has agreed. */
  let status = null;
  let revision = 0;

  function revokeGrant() {
    if (status) sender.removeSpeaker(id);
    status = null;
  }

  /** A group may have been started while the consent dialog was open. Its settings must precede the grant. */
  function sendConfigChanges() {
    const config = savedDevices.getRoomConfig(id);
    if (Object.keys(config).some((field) => config[field] !== invitedConfig[field])) update(config);
  }

  /** The speaker owns its room. Its editable fields count once it has applied all of our edits, so both ends agree. */
  function handleRoomStatus({ revision: appliedRevision, sleepRemainingMs, ...reported }) {
    const isJoining = status === null;
    const hasPendingEdits = !isJoining && appliedRevision < revision;
    status = hasPendingEdits ? { ...reported, ...pickKeys(status, EDITABLE_FIELDS) } : reported;
    sleepTimer.setRemainingMs(sleepRemainingMs);
    link.setSilenceTimeoutMs(getSilenceTimeoutMs(link.peer.platform, status.pauseReason));
    if (isJoining) {
      replacedLink?.close('stopped');
      sendConfigChanges();
      link.send('grant', sender.addSpeaker(id, link.getEndpoint()));
      // A sleep timer has run on while the dialog was open.
      if (getHostStatus().sleepRemainingMs !== null) sendHostStatus();
      savedDevices.rememberLinkPeer(link, status.name);
      onJoin();
    }
    savedDevices.update(id, { name: status.name });
    savedDevices.saveRoomConfig(id, status);
    onChange();
  }

  function handleFeatureMessage(message) {
    if (status) messages.dispatchRoomMessage(message, id);
  }

  function handleOpen(openedLink) {
    cancelConnect = null;
    replacedLink?.close('stopped');
    replacedLink = link;
    replacedLink?.listen({}, () => (replacedLink = null));
    revokeGrant();
    link = openedLink;
    instanceId = peerTable.get(id)?.instanceId ?? null;
    revision = 0;
    link.listen({ roomStatus: handleRoomStatus, feature: handleFeatureMessage }, onEnd);
    invitedConfig = savedDevices.getRoomConfig(id);
    link.send('invite', { config: invitedConfig, hostStatus: getHostStatus() });
    onChange();
  }

  function handleConnectFailure() {
    cancelConnect = null;
    if (!link) onEnd('unreachable');
  }

  function connect() {
    cancelConnect = links.connect(id, { onOpen: handleOpen, onFailure: handleConnectFailure });
  }

  function hasRestarted() {
    const peer = peerTable.get(id);
    return instanceId !== null && peerTable.isResponsive(id) && peer.instanceId !== instanceId;
  }

  function poll() {
    if (!link) return;
    if (status) {
      link.reportStreamSilence(sender.getSilenceUs(id));
      if (sender.getSilenceUs(id) > REDIRECT_SILENCE_US) sender.setEndpoint(id, link.getEndpoint());
    }
    // The old link stays until a handshake has proved what the heartbeat claims.
    if (!cancelConnect && link.getSilenceMs() > OUTAGE_SILENCE_MS && hasRestarted()) connect();
    if (!status && link.getSilenceMs() >= PEER_LOST_TIMEOUT_MS) onEnd('unreachable');
  }

  function update(changes) {
    status = { ...status, ...changes };
    revision += 1;
    link.sendCoalesced('roomChanges', { ...changes, revision });
    savedDevices.saveRoomConfig(id, status);
    onChange();
  }

  function sendHostStatus() {
    link?.sendCoalesced('hostStatus', getHostStatus());
  }

  /** The fields of this speaker in the `peers` store. */
  function describePeer(isPlaying) {
    if (!status) return { state: 'requested' };
    const peer = { ...describeLinkPeer(link), name: status.name, role: 'speaker' };
    if (link.getSilenceMs() >= PEER_LOST_TIMEOUT_MS) return { ...peer, state: 'lost' };
    return { ...peer, state: isPlaying ? 'playing' : 'connecting' };
  }

  function close(reason) {
    cancelConnect?.();
    replacedLink?.close(reason);
    link?.close(reason);
    if (status) savedDevices.refreshEndpoint(link);
  }

  if (!peerTable.isResponsive(id)) presence.startSearch(id);
  connect();

  return {
    id,
    getStatus: () => status,
    getPlatform: () => link.peer.platform,
    getSleepEndsAt: sleepTimer.getEndsAt,
    describePeer,
    poll,
    update,
    send: (type, body) => link.send(type, body),
    sendHostStatus,
    revokeGrant,
    close,
  };
}
