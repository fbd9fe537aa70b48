import { createError } from '../../model/errors.js';
import { MAX_SPEAKER_COUNT } from '../../model/limits.js';
import { updateStore } from '../../stores/updateStore.js';
import { inviteMember } from './member.js';

function getNoticeCode(reason, hadJoined) {
  if (reason === 'declined') return 'speakerDeclined';
  if (reason === 'busy') return 'speakerBusy';
  if (!hadJoined) return 'speakerUnreachable';
  return reason === 'timeout' ? 'speakerLost' : 'speakerLeft';
}

/** The speakers that a source has invited, and those of them that have agreed. */
export function createMemberList(context, { sender, getHostStatus, onChange }) {
  const { stores, peerList, postNotice } = context;
  const members = new Map();
  const declinedIds = new Set();

  const getJoined = () => [...members.values()].filter((member) => member.getStatus() !== null);

  /** The list follows the user's choices. A speaker that is lost or fell asleep is still offered next time. */
  function saveLastSpeakers() {
    const lastSpeakerIds = getJoined()
      .map((member) => member.id)
      .filter((id) => id in stores.saved.getState().devices);
    if (lastSpeakerIds.length > 0) updateStore(stores.saved, { lastSpeakerIds });
  }

  function handleJoin(id) {
    // Reinserting keeps the map in joining order.
    const member = members.get(id);
    members.delete(id);
    members.set(id, member);
    saveLastSpeakers();
  }

  function removeMember(id, { isDeliberate }) {
    const member = members.get(id);
    const hadJoined = member.getStatus() !== null;
    members.delete(id);
    member.close('stopped');
    member.revokeGrant();
    if (hadJoined && isDeliberate) saveLastSpeakers();
    onChange();
  }

  function handleEnd(id, reason) {
    const name = peerList.getDisplayName(id);
    const noticeCode = getNoticeCode(reason, members.get(id).getStatus() !== null);
    if (reason === 'declined') declinedIds.add(id);
    removeMember(id, { isDeliberate: reason === 'left' });
    if (stores.network.getState().isConnected) postNotice(noticeCode, { name });
  }

  function invite(ids) {
    const newIds = [...new Set(ids)].filter((id) => !members.has(id));
    if (members.size + newIds.length > MAX_SPEAKER_COUNT) {
      throw createError('limitReached', `A session has at most ${MAX_SPEAKER_COUNT} speakers.`);
    }
    for (const id of newIds) {
      const listeners = { onChange, onJoin: () => handleJoin(id), onEnd: (reason) => handleEnd(id, reason) };
      declinedIds.delete(id);
      members.set(id, inviteMember(context, { id, sender, getHostStatus, ...listeners }));
    }
    onChange();
  }

  function remove(id) {
    declinedIds.delete(id);
    if (members.has(id)) removeMember(id, { isDeliberate: true });
    else onChange();
  }

  /** Every link is closed before any grant is revoked, so that no speaker is sent a key that it will not use. */
  function removeAll(reason) {
    const allMembers = [...members.values()];
    members.clear();
    for (const member of allMembers) member.close(reason);
    for (const member of allMembers) member.revokeGrant();
  }

  function describePeers(isPlaying) {
    return Object.fromEntries([
      ...[...declinedIds].map((id) => [id, { state: 'declined' }]),
      ...[...members.values()].map((member) => [member.id, member.describePeer(isPlaying(member.id))]),
    ]);
  }

  return {
    get: (id) => members.get(id),
    getJoined,
    invite,
    remove,
    removeAll,
    describePeers,
    poll: () => members.forEach((member) => member.poll()),
    sendHostStatus: () => members.forEach((member) => member.sendHostStatus()),
  };
}
