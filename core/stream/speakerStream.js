import { generateGrantId, generateKey } from './grant.js';
import { createReplayWindow } from './replayWindow.js';
import { decodeReportStatus } from './reportPayload.js';
import { SILENCE_TIMEOUT_US } from './roomStats.js';

/** Resends may add half of the stream's 200 datagrams a second, after a burst of 400 ms of audio. */
const RESENDS_PER_US = 100e-6;
const MAX_RESEND_BURST = 80;
/** Requests for one chunk that arrive closer together than this were queued behind a stall. */
const MIN_RESEND_INTERVAL_US = 10_000;
const RESEND_HISTORY_COUNT = 256;

/** What the source knows of one speaker: its key, its endpoint, its latest report and its budget for resends. */
export function createSpeakerStream({ cipher, id, keyId, endpoint, startTimeUs }) {
  const resendTimesUs = new Float64Array(RESEND_HISTORY_COUNT).fill(-Infinity);
  let resendBudget = MAX_RESEND_BURST;
  let lastReportUs = startTimeUs;
  let undecodedPayload = null;
  let status = null;

  function recordReport(payload, receiveTimeUs) {
    resendBudget = Math.min(MAX_RESEND_BURST, resendBudget + (receiveTimeUs - lastReportUs) * RESENDS_PER_US);
    lastReportUs = receiveTimeUs;
    undecodedPayload = payload;
  }

  /** Null while the speaker is away. */
  function getStatus(nowUs) {
    if (undecodedPayload) status = decodeReportStatus(undecodedPayload);
    undecodedPayload = null;
    return nowUs - lastReportUs < SILENCE_TIMEOUT_US ? status : null;
  }

  /** Returns whether the chunk may be resent now, and if so charges the budget. */
  function reserveResend(chunkId, nowUs) {
    const slot = chunkId % RESEND_HISTORY_COUNT;
    if (resendBudget < 1 || nowUs - resendTimesUs[slot] < MIN_RESEND_INTERVAL_US) return false;
    resendBudget -= 1;
    resendTimesUs[slot] = nowUs;
    return true;
  }

  return {
    id,
    endpoint,
    grantId: generateGrantId(cipher),
    reportKey: generateKey(cipher, keyId),
    replayWindow: createReplayWindow(),
    confirmedAudioKeyId: null,
    recordReport,
    getStatus,
    reserveResend,
    getSilenceUs: (nowUs) => nowUs - lastReportUs,
  };
}
