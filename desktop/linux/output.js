import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { getMedian } from '@roomchoir/core/clock/statistics.js';
import { createError } from '@roomchoir/core/model/errors.js';
import { createStore } from 'zustand/vanilla';

import { isCaptureSink } from './captureSink.js';
import { openOutputRing } from './outputRing.js';
import { getSinkRoute } from './routes.js';

const LATENCY_READING_COUNT = 15;
const LATENCY_READING_INTERVAL_MS = 20;

async function measureReportedLatencyMs(ring, isValid) {
  const latenciesUs = [];
  while (latenciesUs.length < LATENCY_READING_COUNT && isValid()) {
    const reading = ring.readTimestamp();
    if (reading) latenciesUs.push(reading.latencyUs);
    await sleep(LATENCY_READING_INTERVAL_MS);
  }
  return Math.round(getMedian(latenciesUs) / 1000);
}

/** Plays into the selected sink while that exists, and otherwise into the server's default sink. */
export function createOutputPort(soundServer) {
  const store = createStore(() => ({
    route: { key: 'builtin', kind: 'builtin', label: 'Built-in' },
    devices: [],
    isInterrupted: false,
  }));
  let selectedSinkName = null;
  let checkOpenRing = null;

  const getSinks = () => soundServer.getState().sinks.filter((sink) => !isCaptureSink(sink));

  function getCurrentSink() {
    const findSink = (name) => getSinks().find((sink) => sink.name === name);
    return findSink(selectedSinkName) ?? findSink(soundServer.getState().defaultSinkName) ?? getSinks()[0];
  }

  function setChangedState(key, value) {
    if (!isDeepStrictEqual(store.getState()[key], value)) store.setState({ [key]: value });
  }

  function updateState() {
    const toDevice = (sink) => ({ id: sink.name, label: sink.description || sink.name, kind: getSinkRoute(sink).kind });
    setChangedState('devices', getSinks().map(toDevice));
    if (getCurrentSink()) setChangedState('route', getSinkRoute(getCurrentSink()));
    checkOpenRing?.();
  }

  async function openRing(onReset) {
    const serverState = soundServer.getState();
    const sink = getCurrentSink();
    if (!sink) throw new Error('The sound server has no sink');
    const { route } = store.getState();
    let hasFailed = false;

    const isValid = () =>
      !hasFailed &&
      soundServer.getState().connection === serverState.connection &&
      getCurrentSink()?.index === sink.index &&
      store.getState().route.key === route.key;

    function handleFailure() {
      hasFailed = true;
      checkOpenRing?.();
    }

    const ring = await openOutputRing({ serverState, sinkName: sink.name, onFailure: handleFailure });
    // A Bluetooth sink's latency includes what the server knows of the speaker's delay. Any other is only buffering.
    const reportedLatencyMs = route.kind === 'bluetooth' ? await measureReportedLatencyMs(ring, isValid) : 0;
    if (!isValid()) {
      ring.close();
      throw new Error(`The sink ${sink.name} changed while it was being opened`);
    }

    function close() {
      if (checkOpenRing === resetIfInvalid) checkOpenRing = null;
      ring.close();
    }

    function resetIfInvalid() {
      if (isValid()) return;
      close();
      onReset();
    }

    checkOpenRing = resetIfInvalid;
    return { ...ring, getReportedLatencyMs: () => reportedLatencyMs, close };
  }

  soundServer.subscribe(updateState);
  updateState();

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getCurrentSink,
    selectDevice(id) {
      selectedSinkName = id;
      updateState();
    },
    async open({ onReset }) {
      try {
        return await openRing(onReset);
      } catch (error) {
        throw createError('outputUnavailable', error.message);
      }
    },
  };
}
