import { requireNetwork } from '../../commands/guards.js';
import { createError } from '../../model/errors.js';
import { YIELD_TIMEOUT_MS } from '../../model/limits.js';
import { generateId } from '../../model/randomId.js';
import { updateStore } from '../../stores/updateStore.js';
import { publishIdle } from '../publishIdle.js';
import { createCaptureController } from './captureController.js';
import { createSourceArbiter } from './sourceArbiter.js';
import { createSourceSession } from './sourceSession.js';
import { createYielding } from './yielding.js';

/** The other source's dialog, and the handshake before it. A source that has not answered by then is gone. */
const TAKEOVER_TIMEOUT_MS = YIELD_TIMEOUT_MS + 5000;

/**
 * Takes this device from the user's tap to a live source, and back. A plan is `{ speakerIds, configsById }`: whom to
 * invite, and any settings to give them.
 */
export function createSharing(context) {
  const { ports, stores, scheduler, capabilities, sessions, peerList, savedDevices, postNotice } = context;
  const capture = createCaptureController(context, { onEnded: () => stopAutomatically('captureEnded') });
  const yielding = createYielding(context, { stopAutomatically });
  const arbiter = createSourceArbiter(context, { stopAutomatically, yielding });
  /** From the tap until the session is live: `{ outcome, isCancelled, cancelRequest }`. */
  let attempt = null;
  let takeoverPlan = null;

  function applyPlan({ speakerIds, configsById = {} }) {
    sessions.source.inviteSpeakers(speakerIds);
    for (const [id, config] of Object.entries(configsById)) {
      if (sessions.source.hasRoom(id)) sessions.source.updateRoom(id, config);
      else savedDevices.saveRoomConfig(id, config);
    }
  }

  function publishStarting(header) {
    const { sourcePlaysAlong, masterVolume } = stores.preferences.getState();
    const source = {
      ...header,
      state: 'starting',
      isWaitingForNetwork: false,
      sourcePlaysAlong,
      masterVolume,
      speakerIds: [],
      rooms: {},
      sleepEndsAt: null,
    };
    sessions.speaker?.end('left');
    updateStore(stores.session, { role: 'source', source, speaker: null });
  }

  /** Resolves to false when the other source keeps sharing. */
  async function requestYield(currentAttempt, sourceId) {
    let cleanups;
    const answer = await new Promise((resolve) => {
      currentAttempt.cancelRequest = resolve;
      cleanups = [
        context.links.sendRequest(sourceId, 'takeover', () => ({}), resolve),
        scheduler.startTimeout(resolve, TAKEOVER_TIMEOUT_MS),
      ];
    });
    for (const cleanup of cleanups) cleanup();
    return answer !== 'refused';
  }

  // Capture comes before the takeover, so that a refused system dialog does not stop the music in the house.
  async function runAttempt(currentAttempt, plan, takeover) {
    const header = { id: generateId(ports.cipher), startedAt: context.getWallTimeMs() };
    if (takeover) updateStore(stores.prompts, { takeover: { ...takeover, isWaiting: true } });
    else publishStarting(header);

    let failureCode = await capture.start(() => currentAttempt.isCancelled);
    if (takeover && !failureCode && !currentAttempt.isCancelled) {
      failureCode = (await requestYield(currentAttempt, takeover.sourceId)) ? null : 'takeoverRefused';
    }
    if (currentAttempt.isCancelled) return 'refused';
    if (failureCode) {
      await stop({ shouldPausePlayer: false });
      postNotice(failureCode, failureCode === 'takeoverRefused' ? { name: takeover.sourceName } : {});
      return 'refused';
    }

    attempt = null;
    sessions.speaker?.end('left');
    sessions.source = createSourceSession(context, { ...header, stopSharing: stopAutomatically });
    sessions.source.start();
    if (capture.isBlocked()) sessions.source.setCaptureBlocked(true);
    updateStore(stores.prompts, { takeover: null });
    arbiter.start();
    applyPlan(plan);
    return 'started';
  }

  function startAttempt(plan, takeover) {
    const currentAttempt = { isCancelled: false, cancelRequest: null };
    attempt = currentAttempt;
    currentAttempt.outcome = runAttempt(currentAttempt, plan, takeover);
    return currentAttempt.outcome;
  }

  async function start(plan) {
    if (!capabilities.canCapture) throw createError('unsupported', 'This device cannot capture sound.');
    requireNetwork(context);
    if (attempt && (await attempt.outcome) !== 'started') return 'refused';
    if (sessions.source) {
      applyPlan(plan);
      return 'started';
    }
    const [source] = peerList.getSources();
    takeoverPlan = plan;
    const takeover = source ? { sourceId: source.id, sourceName: source.displayName, isWaiting: false } : null;
    updateStore(stores.prompts, { takeover });
    if (!takeover) return startAttempt(plan, null);
    postNotice('alreadySource', { name: source.displayName });
    return 'takeoverNeeded';
  }

  async function answerTakeover(shouldTakeOver) {
    const { takeover } = stores.prompts.getState();
    if (!takeover) return 'refused';
    if (shouldTakeOver) return attempt?.outcome ?? startAttempt(takeoverPlan, takeover);
    await stop({ shouldPausePlayer: false });
    return 'refused';
  }

  async function stop(options) {
    const session = sessions.source;
    if (attempt) attempt.isCancelled = true;
    attempt?.cancelRequest?.();
    attempt = null;
    sessions.source = null;
    arbiter.stop();
    session?.close();
    updateStore(stores.prompts, { takeover: null });
    if (stores.session.getState().role === 'source') publishIdle(context);
    await capture.stop(options);
  }

  function stopAutomatically(noticeCode, params) {
    stop({ shouldPausePlayer: true });
    if (noticeCode) postNotice(noticeCode, params);
  }

  return {
    start,
    answerTakeover,
    answerYieldRequest: yielding.answer,
    stop,
    isActive: () => attempt !== null || sessions.source !== null,
  };
}
