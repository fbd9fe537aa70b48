import { getMedian } from '../clock/statistics.js';
import { REPORT_TYPE, sealDatagram } from './datagram.js';
import { encodeReport } from './reportPayload.js';

const PING_INTERVAL_US = 1e6;
const STARTUP_PING_INTERVAL_US = 200_000;
const PING_STARTUP_US = 5e6;
const ROUND_TRIP_SAMPLE_COUNT = 8;
/** 20 reports a second while the clock fit has little history, then 10. */
const STARTUP_REPORT_INTERVAL_US = 45_000;
const REPORT_INTERVAL_US = 95_000;
const REPORT_STARTUP_US = 20e6;
/** Send times are kept for this many reports, over a second's worth at any rate. */
const SENT_CAPACITY = 128;
const REPORT_NUMBER_MASK = 0xffff;

/** Sends a speaker's reports and pings, and feeds the source's answers to the clock fit. */
export function createReporter({ clock, reportKey, sourceClock, send }) {
  let sentReports = [];
  let roundTripsUs = [];
  let typicalRoundTripUs = 0;
  let counter = 0;
  let startTimeUs = clock.getTimeUs();
  let nextReportUs = -Infinity;
  let nextPingUs = -Infinity;

  function sendReport(status, { audioKeyId, missingChunkIds }, nowUs) {
    const ageUs = nowUs - startTimeUs;
    const isPing = nowUs >= nextPingUs || !sourceClock.isLocked();
    if (isPing) nextPingUs = nowUs + (ageUs < PING_STARTUP_US ? STARTUP_PING_INTERVAL_US : PING_INTERVAL_US);
    nextReportUs = nowUs + (ageUs < REPORT_STARTUP_US ? STARTUP_REPORT_INTERVAL_US : REPORT_INTERVAL_US);
    counter += 1;
    const reportNumber = counter & REPORT_NUMBER_MASK;
    const payload = encodeReport(status, { isPing, audioKeyId, missingChunkIds });
    sealDatagram({ key: reportKey, type: REPORT_TYPE, counter, payload }, (datagram) => {
      const sendTimeUs = clock.getTimeUs();
      send(datagram);
      sentReports[reportNumber % SENT_CAPACITY] = { reportNumber, sendTimeUs, isPing };
    });
  }

  /** `beacon` is `{ sendTimeUs, receiveTimeUs }` of the datagram that carried the answer. */
  function handleAnswer({ reportNumber, receiveTimeUs }, beacon) {
    const sent = sentReports[reportNumber % SENT_CAPACITY];
    if (sent?.reportNumber !== reportNumber) return;
    if (sent.isPing) {
      const roundTripUs = beacon.receiveTimeUs - sent.sendTimeUs - (beacon.sendTimeUs - receiveTimeUs);
      roundTripsUs = [...roundTripsUs, Math.max(0, roundTripUs)].slice(-ROUND_TRIP_SAMPLE_COUNT);
      typicalRoundTripUs = getMedian(roundTripsUs);
    }
    sourceClock.addUplinkSample(sent.sendTimeUs, receiveTimeUs);
  }

  /** Forgets what was timed before a clock stepped. */
  function restartSchedule() {
    sentReports = [];
    roundTripsUs = [];
    startTimeUs = clock.getTimeUs();
    nextReportUs = -Infinity;
  }

  return {
    sendReport,
    handleAnswer,
    restartSchedule,
    isReportDue: (nowUs) => nowUs >= nextReportUs,
    getTypicalRoundTripUs: () => typicalRoundTripUs,
    getRoundTripUs: () => (roundTripsUs.length > 0 ? Math.min(...roundTripsUs) : 0),
  };
}
