export { BLUETOOTH_ROUTE, BUILTIN_ROUTE } from './ports/output.js';
export { createHouse } from './simulation/house.js';
export { WIFI_PRESETS } from './simulation/networkPath.js';
export * from './support/assertions.js';
export { createTrustedRooms, startSession } from './support/session.js';
