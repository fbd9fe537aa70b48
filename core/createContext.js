import { createScheduler } from './scheduling/scheduler.js';
import { createStores } from './stores/createStores.js';

function getCapabilities({ capture, microphone, output, media, system }) {
  return {
    canCapture: !capture.unsupportedReason,
    captureUnsupportedReason: capture.unsupportedReason ?? null,
    canRecord: Boolean(microphone),
    canSelectOutput: Boolean(output.selectDevice),
    canControlMedia: Boolean(media),
    canStayReady: system?.features.canStayReady ?? false,
    canStartOnBoot: system?.features.canStartOnBoot ?? false,
    isReadyOnlyWhileOpen: system?.features.isReadyOnlyWhileOpen ?? false,
    canOpenSystemSettings: Boolean(system?.openSettings),
  };
}

/** What every module of one device shares. `createDevice` adds the services, each after those that it uses. */
export function createContext(ports) {
  const stores = createStores(ports.info);

  function postNotice(code, params = {}) {
    stores.notices.setState(({ latest }) => ({ latest: { id: (latest?.id ?? 0) + 1, code, params } }));
  }

  return {
    ports,
    stores,
    capabilities: getCapabilities(ports),
    scheduler: createScheduler(ports.clock),
    /** At most one of the two is set. */
    sessions: { source: null, speaker: null },
    getSelfId: () => stores.identity.getState().id,
    getWallTimeMs: () => Math.floor(ports.clock.getWallTimeMs()),
    postNotice,
  };
}
