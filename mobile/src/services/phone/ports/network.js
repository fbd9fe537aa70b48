import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { reportError } from '../reportError.js';

/** Wi-Fi, hotspot and Ethernet interfaces, as opposed to cellular, VPN and Wi-Fi Direct. */
const LOCAL_INTERFACE_PATTERN = /^(s?wlan|(soft)?ap|eth|en|bridge)/;
const LINK_LOCAL_PREFIX = '169.254.';
/** expo-network follows only the default network, which a hotspot or a Wi-Fi without internet does not change. */
const POLL_INTERVAL_MS = 2000;

/** The network port. `setActive(true)` makes it follow changes, and keeps `socket` routed to the local network. */
export async function createNetworkPort({ nativeWifi, Network, Linking, clock, socket }) {
  const store = createStore(() => ({ isConnected: false, name: null, canRequestName: false, addresses: [] }));
  let socketRouting = null;
  let stopFollowing = null;
  let pendingRefresh = Promise.resolve();

  async function readAddresses() {
    return (await nativeWifi.getInterfaces())
      .filter(({ name, address }) => LOCAL_INTERFACE_PATTERN.test(name) && !address.startsWith(LINK_LOCAL_PREFIX))
      .map(({ address }) => address)
      .sort();
  }

  async function updateState(addresses) {
    const previousState = store.getState();
    const isConnected = addresses.length > 0;
    const { granted } = await nativeWifi.getLocationPermission();
    const state = {
      isConnected,
      name: isConnected && granted ? ((await nativeWifi.getName()) ?? null) : null,
      canRequestName: isConnected && !granted,
      addresses: shallow(addresses, previousState.addresses) ? previousState.addresses : addresses,
    };
    if (!shallow(state, previousState)) store.setState(state);
  }

  /** Android sends through the default network, which is cellular when the Wi-Fi has no internet. */
  async function updateSocketRouting(addresses) {
    const isBound = addresses.length > 0 && (await Network.getNetworkStateAsync()).type === 'CELLULAR';
    // A bound socket belongs to one connection, and dies with it.
    const routing = isBound ? addresses.join() : null;
    if (routing === socketRouting) return;
    try {
      await nativeWifi.setProcessBound(isBound);
      await socket.rebind();
      socketRouting = routing;
    } finally {
      await nativeWifi.setProcessBound(false);
    }
  }

  /** Reading the name counts as a use of the location, so a poll does that only when the addresses have changed. */
  function refresh({ shouldReadName }) {
    const run = async () => {
      const addresses = await readAddresses();
      await updateSocketRouting(addresses).catch(reportError('route the socket to Wi-Fi'));
      if (shouldReadName || !shallow(addresses, store.getState().addresses)) await updateState(addresses);
    };
    pendingRefresh = pendingRefresh.then(run).catch(reportError('read the network state'));
    return pendingRefresh;
  }

  function startFollowing() {
    const stopPolling = clock.startTicks(POLL_INTERVAL_MS, () => refresh({ shouldReadName: false }));
    const subscription = Network.addNetworkStateListener(() => refresh({ shouldReadName: false }));
    return () => {
      stopPolling();
      subscription.remove();
    };
  }

  function setActive(isActive) {
    stopFollowing?.();
    stopFollowing = isActive ? startFollowing() : null;
  }

  async function requestName() {
    const { canAskAgain } = await nativeWifi.getLocationPermission();
    await (canAskAgain ? nativeWifi.requestLocationPermission() : Linking.openSettings());
    await refresh({ shouldReadName: true });
  }

  await updateState(await readAddresses());
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    requestName,
    setActive,
    refresh: () => refresh({ shouldReadName: true }),
  };
}
