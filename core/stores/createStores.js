import { createStore } from 'zustand/vanilla';

import { LANGUAGES, VOLUME_RANGE } from '../model/limits.js';
import { coerceName } from '../model/schemas.js';

export const IDLE_SESSION = { role: 'idle', source: null, speaker: null };
export const EMPTY_STATS = { level: 0, bufferMs: null, slowRoomId: null, byId: {} };

function getDefaultLanguage(systemLanguage) {
  const [language] = systemLanguage.toLowerCase().split(/[-_]/);
  return LANGUAGES.includes(language) ? language : 'en';
}

/** Creates every store of docs/device-api.md, in the state of a first run. */
export function createStores({ platform, appVersion, modelName, systemLanguage }) {
  const initialStates = {
    identity: { id: null, name: coerceName(modelName, 'Roomchoir'), platform, appVersion, port: null },
    settings: {
      language: getDefaultLanguage(systemLanguage),
      theme: 'system',
      bufferMode: 'adaptive',
      startOnBoot: false,
      updatedAt: 0,
    },
    preferences: {
      hasSeenIntro: false,
      keepReady: false,
      allowRemote: false,
      sourcePlaysAlong: true,
      localVolume: VOLUME_RANGE.max,
      masterVolume: VOLUME_RANGE.max,
      volumeLimit: VOLUME_RANGE.max,
      outputDeviceId: null,
    },
    network: { isConnected: false, name: null, canRequestName: false, addresses: [] },
    system: {},
    peers: { byId: {} },
    session: IDLE_SESSION,
    stats: EMPTY_STATS,
    output: { route: null, devices: [], droppedRoute: null, pauseReason: null },
    prompts: { consent: null, takeover: null, yieldRequest: null },
    notices: { latest: null },
    saved: {
      devices: {},
      trustedHosts: {},
      routeProfiles: {},
      speakerConfigs: {},
      groups: {},
      lastSpeakerIds: [],
      revokedHosts: {},
      deletedRoutes: {},
    },
    measurement: { state: 'idle', latencyMs: null, failure: null },
    tuning: { state: 'idle', progress: 0, currentRoomId: null, rooms: [], canUndo: false, failure: null },
  };
  return Object.fromEntries(Object.entries(initialStates).map(([name, state]) => [name, createStore(() => state)]));
}
