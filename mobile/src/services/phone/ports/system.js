import { createStore } from 'zustand/vanilla';

import { SERVICE } from './discovery.js';

const createPort = (store, Linking, members) => ({
  getState: store.getState,
  subscribe: store.subscribe,
  openSettings: () => Linking.openSettings(),
  ...members,
});

/** The system port of a phone with a foreground service. `refresh` reads the permissions again. */
export function createAndroidSystemPort({ nativeBackground, Battery, Linking }) {
  const store = createStore(() => ({ notifications: 'unknown', batteryExemption: 'unknown' }));
  let canAskForNotifications = true;

  async function refresh() {
    const refusal = canAskForNotifications ? 'denied' : 'blocked';
    store.setState({
      batteryExemption: (await Battery.isBatteryOptimizationEnabledAsync()) ? 'denied' : 'granted',
      notifications: nativeBackground.areNotificationsEnabled() ? 'granted' : refusal,
    });
  }

  async function requestPermission(name) {
    if (name === 'notifications') {
      // Before Android 13 the permission is always granted, and only Settings can switch notifications on.
      const { granted, canAskAgain } = await nativeBackground.requestNotificationPermission();
      canAskForNotifications = !granted && canAskAgain;
    } else if (name === 'batteryExemption') {
      await nativeBackground.requestBatteryExemption();
    }
    await refresh();
  }

  const features = { canStayReady: true, canStartOnBoot: true, isReadyOnlyWhileOpen: false };
  return createPort(store, Linking, { features, refresh, requestPermission });
}

/** The system port of an iPhone. The first `refresh` shows the local network prompt, which iOS shows only once. */
export function createIosSystemPort({ zeroconf, Linking }) {
  const store = createStore(() => ({ localNetwork: 'unknown' }));

  async function refresh() {
    const access = await zeroconf.checkLocalNetworkAccess(SERVICE);
    store.setState({ localNetwork: access === 'denied' ? 'blocked' : access });
  }

  const features = { canStayReady: false, canStartOnBoot: false, isReadyOnlyWhileOpen: true };
  return createPort(store, Linking, { features, refresh, requestPermission: refresh });
}
