/** Two starts 3 s apart, and the 5 s that discovery may take. An older session ends only by a takeover. */
const CONTEST_PERIOD_MS = 8000;
/** Bounds the handshakes that forged heartbeats can cause. */
const MAX_CLAIM_COUNT = 4;

/**
 * Settles on one source when two have started without seeing each other. A young source sends the other a claim with
 * its session's age; the recipient decides for both, in favour of the older session.
 */
export function createSourceArbiter({ stores, scheduler, links, peerList, getSelfId }, { stopUnasked }) {
  let contest = null;

  const getAgeMs = () => Math.round(scheduler.getTimeMs() - contest.startedMs);
  const isContestable = () => contest !== null && getAgeMs() < CONTEST_PERIOD_MS;
  const giveWay = (peerId) => stopUnasked('alreadySource', { name: peerList.getDisplayName(peerId) });

  function sendClaims() {
    if (!isContestable()) return;
    for (const { id } of peerList.getSources()) {
      if (contest.settledIds.has(id) || contest.claims.has(id) || contest.claims.size >= MAX_CLAIM_COUNT) continue;
      const handleAnswer = (answer) => answer === 'refused' && giveWay(id);
      contest.claims.set(
        id,
        links.sendRequest(id, 'claim', () => ({ ageMs: getAgeMs() }), handleAnswer),
      );
    }
  }

  function handleClaim(link, { ageMs }) {
    const peerId = link.peer.id;
    // When two claims cross, only the device with the lower id decides, so that they cannot both give way.
    if (contest?.claims.has(peerId) && getSelfId() > peerId) {
      link.close('busy');
      return;
    }
    contest?.settledIds.add(peerId);
    const shouldKeepSharing = contest !== null && (!isContestable() || getAgeMs() >= ageMs);
    link.close(shouldKeepSharing ? 'refused' : 'yielded');
    if (contest && !shouldKeepSharing) giveWay(peerId);
  }

  /** `previousSourceId` is the device that was just taken over from, whose heartbeat may still say source. */
  function start(previousSourceId) {
    contest = { startedMs: scheduler.getTimeMs(), claims: new Map(), settledIds: new Set([previousSourceId]) };
    contest.cancelTimeout = scheduler.startTimeout(withdrawClaims, 2 * CONTEST_PERIOD_MS);
    sendClaims();
  }

  function withdrawClaims() {
    contest?.claims.forEach((withdraw) => withdraw());
  }

  function stop() {
    withdrawClaims();
    contest?.cancelTimeout();
    contest = null;
  }

  links.onRequest('claim', handleClaim);
  stores.peers.subscribe(sendClaims);

  return { start, stop };
}
