import { createKeyedRateLimiter } from '../../scheduling/rateLimiter.js';

/** Two starts 3 s apart, and the 5 s that discovery may take. */
const NEW_SESSION_MS = 8000;
const CLAIM_INTERVAL_MS = 1000;
/** Bounds the handshakes that forged heartbeats can cause. */
const CLAIM_RATE = { perKey: { burstCount: 2, refillMs: 10_000 }, total: { burstCount: 4, refillMs: 5000 } };

const Rank = { newSession: 0, withoutSpeakers: 1, withSpeakers: 2 };

/** A total order on values that both devices see alike, so they cannot both yield. */
function hasPrecedence(first, second) {
  if (first.rank !== second.rank) return first.rank > second.rank;
  if (first.startedAt !== second.startedAt) return first.startedAt < second.startedAt;
  return first.id < second.id;
}

/**
 * Settles on one source when two have started without seeing each other. Each sends the other a claim. A new session
 * yields to a stronger claim at once, and an older one treats it as a takeover.
 */
export function createSourceArbiter(
  { stores, scheduler, links, peerList, getSelfId },
  { stopAutomatically, yielding },
) {
  let arbitration = null;

  function getOwnClaim() {
    const { startedAt, speakerIds } = stores.session.getState().source;
    if (scheduler.getTimeMs() - arbitration.startedMs < NEW_SESSION_MS) return { rank: Rank.newSession, startedAt };
    return { rank: speakerIds.length > 0 ? Rank.withSpeakers : Rank.withoutSpeakers, startedAt };
  }

  function sendClaim(peerId) {
    const { cancelCallbacksById } = arbitration;
    // A user who chose to keep sharing is not asked again.
    const handleAnswer = (answer) => answer !== 'refused' && cancelCallbacksById.delete(peerId);
    cancelCallbacksById.set(peerId, links.sendRequest(peerId, 'claim', getOwnClaim, handleAnswer));
  }

  function sendClaims() {
    for (const { id } of peerList.getSources()) {
      if (!arbitration.cancelCallbacksById.has(id) && arbitration.limiter.tryAcquire(id)) sendClaim(id);
    }
  }

  function handleClaim(link, claim) {
    const ownClaim = arbitration && { ...getOwnClaim(), id: getSelfId() };
    if (ownClaim && hasPrecedence(ownClaim, { ...claim, id: link.peer.id })) {
      link.close('busy');
    } else if (ownClaim?.rank === Rank.newSession) {
      stopAutomatically('alreadySource', { name: peerList.getProvenName(link.peer) });
      link.close('yielded');
    } else {
      yielding.handleTakeover(link);
    }
  }

  function start() {
    arbitration = {
      startedMs: scheduler.getTimeMs(),
      cancelCallbacksById: new Map(),
      limiter: createKeyedRateLimiter(scheduler, CLAIM_RATE),
      cleanups: [stores.peers.subscribe(sendClaims), scheduler.startInterval(sendClaims, CLAIM_INTERVAL_MS)],
    };
    sendClaims();
  }

  function stop() {
    if (!arbitration) return;
    for (const cleanup of [...arbitration.cleanups, ...arbitration.cancelCallbacksById.values()]) cleanup();
    arbitration = null;
  }

  links.onRequest('claim', handleClaim);

  return { start, stop };
}
