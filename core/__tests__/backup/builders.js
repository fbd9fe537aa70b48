export const BLUETOOTH_KEY = 'AA:BB:CC:00:11:22';

export function buildDeviceId(index) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export const HOST_ID = buildDeviceId(1);

export function buildSettings(overrides) {
  return { language: 'en', theme: 'system', bufferMode: 'adaptive', startOnBoot: false, updatedAt: 0, ...overrides };
}

export function buildHost(overrides) {
  return { hostId: HOST_ID, hostName: 'Laptop', grantedAt: 1000, ...overrides };
}

export function buildProfile(overrides) {
  return {
    routeKey: BLUETOOTH_KEY,
    label: 'Soundbar',
    measuredLatencyMs: 180,
    manualOffsetMs: 35,
    updatedAt: 1000,
    ...overrides,
  };
}

export function buildBackup(overrides) {
  return {
    version: 1,
    settings: buildSettings(),
    trustedHosts: [],
    routeProfiles: [],
    revokedHosts: [],
    deletedRoutes: [],
    ...overrides,
  };
}
