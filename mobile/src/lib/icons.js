const PLATFORM_ICONS = { android: 'logo-android', ios: 'logo-apple', mac: 'laptop-outline', linux: 'desktop-outline' };
const ROUTE_ICONS = { builtin: 'volume-high-outline', bluetooth: 'bluetooth', wired: 'headset-outline' };

export const getPlatformIcon = (platform) => PLATFORM_ICONS[platform] ?? 'hardware-chip-outline';
export const getRouteIcon = (kind) => ROUTE_ICONS[kind] ?? ROUTE_ICONS.builtin;
