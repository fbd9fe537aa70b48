/** Android's own order for media, which it does not reveal before Android 13. */
const KIND_PRIORITY = ['bluetooth', 'wired', 'builtin'];
/** iOS lists no output while its media services restart. */
const DEFAULT_DEVICE = { id: '', kind: 'builtin', address: '', label: '' };

/** Returns the entry of the native `getDevices()` on which media plays. */
export function selectMediaDevice(devices) {
  const activeDevices = devices.filter((device) => device.isActive);
  const candidates = activeDevices.length > 0 ? activeDevices : devices;
  const bestOfEachKind = KIND_PRIORITY.map((kind) => candidates.find((device) => device.kind === kind));
  return bestOfEachKind.find(Boolean) ?? DEFAULT_DEVICE;
}

export function createRoute({ kind, address, label }) {
  const routeLabel = label.trim() || kind;
  // Android gives no address before version 9.
  return { key: kind === 'bluetooth' ? address || `bluetooth:${routeLabel}` : kind, kind, label: routeLabel };
}
