export { BLUETOOTH_ROUTE, BUILTIN_ROUTE } from './ports/output.js';
export { createHouse } from './simulation/house.js';
export { WIFI_PRESETS } from './simulation/networkPath.js';
export * from './support/assertions.js';
export * from './support/datagrams.js';
export { monitorHealth, startMonitoredSession } from './support/healthMonitor.js';
export { startMutationSession } from './support/mutatedDatagrams.js';
export * from './support/selectors.js';
export * from './support/session.js';
