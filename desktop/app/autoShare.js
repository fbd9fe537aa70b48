import { deviceIdSchema } from '@roomchoir/core';

import { foldName } from './names.js';
import { loadPinnedNames } from './pinnedNames.js';

const INVITABLE_STATES = ['available', 'declined'];
const RETRY_NOTICE_CODES = ['speakerBusy', 'speakerUnreachable', 'speakerLost'];
const RETRY_DELAY_MS = 3000;

/**
 * Carries out `--share`: keeps this device the source, and invites each named speaker whenever it appears. A speaker
 * that declines, leaves or is removed is not asked again until it has restarted or been away.
 */
export async function createAutoShare({ device: { stores, commands }, storage, printLine, onError }) {
  const pinnedNames = await loadPinnedNames({ storage, onError });
  /** By folded name or id. Each is `{ text, isFound, isInvitationDue, instanceId, warning }`. */
  const targets = new Map();

  const cancel = () => targets.clear();
  const isSource = () => stores.session.getState().role === 'source';

  function warnOnce(target, warning) {
    if (target.warning !== warning) printLine(warning);
    target.warning = warning;
  }

  function findPeer(target) {
    const { byId } = stores.peers.getState();
    const key = foldName(target.text);
    if (deviceIdSchema.safeParse(key).success) {
      if (byId[key]?.state === 'playing') pinnedNames.pinName(foldName(byId[key].name), key);
      return byId[key];
    }
    const hasName = (peer) => peer.state !== 'lost' && [peer.name, peer.displayName].map(foldName).includes(key);
    const matchingIds = Object.keys(byId).filter((id) => hasName(byId[id]));
    if (!pinnedNames.getId(key) && matchingIds.length === 1) pinnedNames.pinName(key, matchingIds[0]);
    const pinnedId = pinnedNames.getId(key);
    if (matchingIds.length > 0 && !matchingIds.includes(pinnedId)) {
      const cause = pinnedId ? 'belonged to another device before' : 'is used by several devices';
      warnOnce(target, `The name "${target.text}" ${cause}. Share by id instead: ${matchingIds.join(' or ')}.`);
    }
    return byId[pinnedId];
  }

  function sendInvitations() {
    const { source } = stores.session.getState();
    if (!source || source.state === 'starting' || source.isWaitingForNetwork) return;
    for (const target of targets.values()) {
      const peer = findPeer(target);
      const hasRestarted = peer?.instanceId !== target.instanceId;
      const shouldInvite = (target.isInvitationDue || hasRestarted) && INVITABLE_STATES.includes(peer?.state);
      target.instanceId = peer?.instanceId;
      target.isFound = Boolean(peer);
      target.isInvitationDue = !peer || peer.state === 'lost';
      if (shouldInvite) commands.inviteSpeaker(peer.id).catch(onError);
    }
  }

  /** Resolves like the `startSharing` command, or to `waitingForNetwork`. */
  async function startSharing() {
    if (!stores.network.getState().isConnected && targets.size > 0) return 'waitingForNetwork';
    const result = isSource() ? 'started' : await commands.startSharing({});
    if (result === 'refused') cancel();
    sendInvitations();
    return result;
  }

  function retryInvitation(displayName) {
    for (const target of targets.values()) target.isInvitationDue ||= findPeer(target)?.displayName === displayName;
    sendInvitations();
  }

  // The core finishes its own change of state before a command of ours starts another.
  const defer = (listener) => (state, previousState) => queueMicrotask(() => listener(state, previousState));

  stores.peers.subscribe(defer(sendInvitations));
  stores.session.subscribe(
    defer(({ role }, previousState) => {
      const hasStopped = previousState.role === 'source' && role !== 'source';
      if (hasStopped && stores.network.getState().isConnected) cancel();
      sendInvitations();
    }),
  );
  stores.network.subscribe(
    defer(({ isConnected }, previousState) => {
      if (isConnected && !previousState.isConnected && targets.size > 0) startSharing().catch(onError);
    }),
  );
  stores.notices.subscribe(({ latest }) => {
    if (RETRY_NOTICE_CODES.includes(latest.code))
      setTimeout(retryInvitation, RETRY_DELAY_MS, latest.params.name).unref();
  });

  function shareWith(texts) {
    texts.forEach((text) => targets.set(foldName(text), { text, isInvitationDue: true, warning: null }));
    return startSharing();
  }

  const getMissingNames = () => [...targets.values()].filter((target) => !target.isFound).map(({ text }) => text);

  return { shareWith, cancel, getMissingNames };
}
