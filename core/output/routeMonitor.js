import { MAX_ROUTE_KEY_LENGTH } from '../model/limits.js';
import { coerceName } from '../model/schemas.js';
import { updateStore } from '../stores/updateStore.js';

/** A change to the built-in route this soon after its selection is no drop. A Bluetooth switch takes about 2 s. */
const SELECTION_TIMEOUT_MS = 3000;

function normalizeRoute({ key, kind, label }) {
  return { key: key.slice(0, MAX_ROUTE_KEY_LENGTH) || kind, kind, label: coerceName(label, kind) };
}

/** Keeps `route`, `devices` and `droppedRoute` of the `output` store, and applies the chosen output device. */
export function createRouteMonitor({ ports, stores, scheduler }) {
  let selectedMs = -Infinity;
  let isOutputInUse = false;

  /** Music that falls back from Bluetooth or a cable to the loudspeaker waits for the user, or for another route. */
  function getDroppedRoute(route) {
    const previous = stores.output.getState();
    const isSelected = scheduler.getTimeMs() - selectedMs < SELECTION_TIMEOUT_MS;
    if (!isOutputInUse || isSelected || route.kind !== 'builtin') return null;
    return previous.route.kind === 'builtin' ? previous.droppedRoute : previous.route;
  }

  function publish() {
    const state = ports.output.getState();
    const route = normalizeRoute(state.route);
    updateStore(stores.output, { route, devices: state.devices ?? [], droppedRoute: getDroppedRoute(route) });
  }

  function selectDevice(deviceId) {
    // The system's default (null) may be the built-in output, and an absent device falls back to it.
    const kind = ports.output.getState().devices?.find(({ id }) => id === deviceId)?.kind ?? 'builtin';
    selectedMs = kind === 'builtin' ? scheduler.getTimeMs() : -Infinity;
    ports.output.selectDevice?.(deviceId);
    publish();
  }

  function setOutputInUse(isInUse) {
    if (isInUse && !isOutputInUse) selectedMs = -Infinity;
    isOutputInUse = isInUse;
    publish();
  }

  const unsubscribe = ports.output.subscribe(publish);
  stores.preferences.subscribe(({ outputDeviceId }, previous) => {
    if (outputDeviceId !== previous.outputDeviceId) selectDevice(outputDeviceId);
  });
  const { outputDeviceId } = stores.preferences.getState();
  if (outputDeviceId === null) publish();
  else selectDevice(outputDeviceId);

  return { setOutputInUse, close: unsubscribe };
}
