import { createError } from '@roomchoir/core/model/errors.js';
import { updateStore } from '@roomchoir/core/stores/updateStore.js';
import { createStore } from 'zustand/vanilla';

import { openOutputRing } from './outputRing.js';

const createRoute = ({ id, kind, label }) => ({ key: kind === 'bluetooth' ? id : kind, kind, label });

/** Plays on the selected device while that exists, and otherwise on the system's default. */
export async function createOutputPort({ helper, clock, onError }) {
  const store = createStore(() => ({
    route: createRoute({ kind: 'builtin', label: 'Built-in' }),
    devices: [],
    isInterrupted: false,
  }));
  let devices = [];
  let selectedDeviceId = null;
  let currentDeviceId = null;
  let resetOpenRing = null;
  let invalidationCount = 0;

  function invalidateRing() {
    invalidationCount += 1;
    resetOpenRing?.();
  }

  function updateState() {
    const device =
      devices.find(({ id }) => id === selectedDeviceId) ?? devices.find(({ isDefault }) => isDefault) ?? devices[0];
    updateStore(store, {
      route: device ? createRoute(device) : store.getState().route,
      devices: devices.map(({ id, label, kind }) => ({ id, label, kind })),
    });
    if (device?.id === currentDeviceId) return;
    currentDeviceId = device?.id;
    invalidateRing();
  }

  async function refreshDevices() {
    devices = (await helper.request('listDevices')).outputs;
    updateState();
  }

  async function openRing(onReset) {
    // A change that happened while no helper was running was not announced.
    await refreshDevices();
    if (!currentDeviceId) throw new Error('This Mac has no output device.');
    const initialCount = invalidationCount;
    const ring = await openOutputRing({ helper, clock }, currentDeviceId, invalidateRing);

    function close() {
      if (resetOpenRing === reset) resetOpenRing = null;
      ring.close();
    }

    function reset() {
      close();
      onReset();
    }

    if (invalidationCount !== initialCount) {
      close();
      throw new Error('The output changed while it was being opened.');
    }
    resetOpenRing = reset;
    return { ...ring, close };
  }

  helper.events.on('devicesChanged', () => refreshDevices().catch(onError));
  helper.events.on('wake', invalidateRing);
  helper.events.on('exit', invalidateRing);
  await refreshDevices();

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getDeviceId: () => currentDeviceId,
    selectDevice(id) {
      selectedDeviceId = id;
      updateState();
    },
    open: ({ onReset }) =>
      openRing(onReset).catch((error) => {
        throw createError('outputUnavailable', error.message);
      }),
  };
}
