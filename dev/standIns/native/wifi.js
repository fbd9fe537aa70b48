import { LOOPBACK_ADDRESS } from '../../server/loopback.mjs';

const NETWORK_NAME = 'Dev house';
const INTERFACE_NAMES = { android: 'wlan0', ios: 'en0' };

export function createWifiModule({ store, system, platform }) {
  const isWifiOn = () => store.getState().isWifiOn;

  return {
    getInterfaces: async () => (isWifiOn() ? [{ name: INTERFACE_NAMES[platform], address: LOOPBACK_ADDRESS }] : []),
    getName: async () => (isWifiOn() && system.getPermission('location').granted ? NETWORK_NAME : null),
    getLocationPermission: async () => system.getPermission('location'),
    requestLocationPermission: () => system.requestPermission('location'),
    setProcessBound: async (isBound) => store.setState({ isProcessBound: isBound }),
  };
}
