import { createStore } from 'zustand/vanilla';

import { reportError } from './reportError.js';
import { watchStores } from './watchStores.js';

// iOS is `inactive` under a system prompt or the app switcher, where the app is still running and visible.
const isForegroundState = (appState) => appState === 'active' || appState === 'inactive';

/**
 * Stops an idle device's activity while the app is in the background, unless it is kept ready, and reads the network
 * and the permissions again when the user returns, perhaps from Settings.
 */
export function followAppState({ device, ports, AppState }) {
  const { session, preferences } = device.stores;
  const phoneStore = createStore(() => ({
    isInForeground: isForegroundState(AppState.currentState),
    canResume: false,
  }));

  function refreshPorts() {
    ports.network.refresh();
    ports.system.refresh().catch(reportError('read the system permissions'));
    ports.capture.restoreVolume?.().catch(reportError('restore the media volume'));
  }

  const subscription = AppState.addEventListener('change', (appState) => {
    phoneStore.setState({ isInForeground: isForegroundState(appState) });
    if (appState === 'active') refreshPorts();
  });

  const unsubscribe = watchStores(
    { session, preferences, phone: phoneStore },
    (state) =>
      state.phone.isInForeground ||
      state.session.role !== 'idle' ||
      (device.capabilities.canStayReady && state.preferences.keepReady),
    (isActive) => {
      ports.network.setActive(isActive);
      return device.commands.setDiscoverable(isActive);
    },
  );
  refreshPorts();

  function stopFollowing() {
    subscription.remove();
    unsubscribe();
  }

  return { phoneStore, stopFollowing };
}
