import { CONSENT_TIMEOUT_MS } from '../../model/limits.js';
import { createTimedPrompt } from '../timedPrompt.js';
import { startSpeakerSession } from './speakerSession.js';

/** After a takeover, the new host's invitation can overtake the old host's CLOSE. */
const BUSY_GRACE_MS = 1500;
const BUSY_POLL_INTERVAL_MS = 50;

/** Answers invitations: at once for a trusted host, and otherwise as the user decides. */
export function createConsent(context, { isSharing }) {
  const { stores, scheduler, sessions, links, output, trust, peerList } = context;
  const prompt = createTimedPrompt(context, {
    name: 'consent',
    timeoutMs: CONSENT_TIMEOUT_MS,
    onTimeout: () => answer('decline'),
  });
  let promptedRequest = null;

  function takePromptedRequest() {
    const request = promptedRequest;
    promptedRequest = null;
    if (request) prompt.hide();
    return request;
  }

  function acceptRequest({ link, invitation }) {
    const { id, name } = link.peer;
    if (trust.isTrusted(id)) trust.grant(id, name);
    // Holding the output from one session to the next keeps a dropped route paused.
    const lease = output.acquire();
    const sleepRemainingMs = sessions.speaker?.getOwnSleepRemainingMs() ?? null;
    sessions.speaker?.end('left', { shouldPublish: false });
    startSpeakerSession(context, link, invitation);
    sessions.speaker.setOwnSleepRemainingMs(sleepRemainingMs);
    lease.release();
  }

  function isBusyFor(hostId) {
    if (isSharing() || (promptedRequest && promptedRequest.link.peer.id !== hostId && !trust.isTrusted(hostId))) {
      return true;
    }
    return sessions.speaker !== null && sessions.speaker.hostId !== hostId && !sessions.speaker.isHostSilent();
  }

  function showPrompt(request) {
    const { peer } = request.link;
    const replacedRequest = promptedRequest;
    promptedRequest = request;
    // A host that asks again while its dialog is open gets neither a second dialog nor more time.
    if (replacedRequest) {
      replacedRequest.link.close('busy');
    } else if (!prompt.tryShow(peer.id, { hostId: peer.id, hostName: peerList.getProvenName(peer) })) {
      promptedRequest = null;
      request.link.close('declined');
    }
  }

  function processRequest(request) {
    const hostId = request.link.peer.id;
    if (isBusyFor(hostId)) {
      if (scheduler.getTimeMs() - request.receivedMs >= BUSY_GRACE_MS) request.link.close('busy');
      else request.cancelRetry = scheduler.startTimeout(() => processRequest(request), BUSY_POLL_INTERVAL_MS);
    } else if (trust.isTrusted(hostId) || sessions.speaker?.hostId === hostId) {
      dismissPrompt();
      acceptRequest(request);
    } else {
      showPrompt(request);
    }
  }

  function handleInvite(link, invitation) {
    const request = { link, invitation, receivedMs: scheduler.getTimeMs(), cancelRetry: null };
    function handleHostStatus(hostStatus) {
      request.invitation = { ...invitation, hostStatus };
    }
    link.listen({ hostStatus: handleHostStatus }, () => {
      request.cancelRetry?.();
      if (promptedRequest === request) takePromptedRequest();
    });
    processRequest(request);
  }

  /** An answer that arrives after the dialog has gone is ignored. */
  function answer(choice) {
    const request = takePromptedRequest();
    if (!request) return;
    const { id, name } = request.link.peer;
    if (choice === 'decline') {
      request.link.close('declined');
      return;
    }
    prompt.refundRateLimit(id);
    if (choice === 'always') trust.grant(id, name);
    acceptRequest(request);
  }

  function dismissPrompt() {
    takePromptedRequest()?.link.close('busy');
  }

  links.onRequest('invite', handleInvite);
  for (const store of [stores.session, stores.prompts]) store.subscribe(() => isSharing() && dismissPrompt());

  return { answer };
}
