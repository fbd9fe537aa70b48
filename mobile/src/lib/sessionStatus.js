/** What a source is doing, as a key under `home:source.activity`. */
export function getSourceActivity({ state, isWaitingForNetwork }, hasSound) {
  if (isWaitingForNetwork) return 'waitingForNetwork';
  if (state !== 'live') return state;
  return hasSound ? 'playing' : 'silent';
}

/** The one thing that a room's card should say, as `{ key, tone }`, or null when all is well. Causes come first. */
export function getRoomStatus({ peerState, pauseReason, problem, health }) {
  if (peerState === 'lost') return { key: 'home:room.lost', tone: 'bad' };
  if (pauseReason) return { key: `home:room.paused.${pauseReason}`, tone: 'warning' };
  if (problem) return { key: `home:room.problem.${problem}`, tone: problem === 'slowOutput' ? 'neutral' : 'warning' };
  if (peerState === 'connecting') return { key: 'home:peer.status.connecting', tone: 'neutral' };
  if (health === 'amber') return { key: 'common:health.amber', tone: 'warning' };
  if (health === 'red') return { key: 'common:health.red', tone: 'bad' };
  return null;
}

/** A nearby device's condition, as a key under `home:peer.status`. */
export function getPeerStatus({ state, role, updateNeeded }) {
  if (state === 'lost') return state;
  if (updateNeeded) return updateNeeded === 'self' ? 'updateSelf' : 'updatePeer';
  return state === 'available' && role !== 'idle' ? role : state;
}
