import { networkInterfaces } from 'node:os';

import { createStore } from 'zustand/vanilla';

/** Node has no event for address changes. A speaker is expected back within 2 s of its link's return. */
const POLL_INTERVAL_MS = 500;
/** Container bridges, virtual machine hosts and VPN tunnels, none of which lead to the household's devices. */
const VIRTUAL_INTERFACE_PATTERN = /^(docker|podman|br-[0-9a-f]{12}|virbr|lx[cd]br|vmnet|vboxnet|u?tun|wg|tailscale)/;

export const isLoopbackAddress = (address) => address.startsWith('127.');

/** Returns the IPv4 addresses of `interfaceName`, or of every Wi-Fi and Ethernet interface when it is undefined. */
export function selectAddresses(interfaces, interfaceName) {
  const isSelected = (name, { internal }) =>
    interfaceName ? name === interfaceName : !internal && !VIRTUAL_INTERFACE_PATTERN.test(name);
  return Object.entries(interfaces)
    .flatMap(([name, entries]) => entries.filter((entry) => entry.family === 'IPv4' && isSelected(name, entry)))
    .map(({ address }) => address);
}

export function createNetworkPort({ interfaceName, getNetworkName }) {
  const store = createStore(() => ({ isConnected: false, name: null, canRequestName: false, addresses: [] }));

  async function updateName(interfaces, addresses) {
    const hasFirstAddress = (name) => interfaces[name].some(({ address }) => address === addresses[0]);
    const name = await getNetworkName(Object.keys(interfaces).find(hasFirstAddress));
    if (store.getState().addresses === addresses) store.setState({ name });
  }

  function updateAddresses() {
    const interfaces = networkInterfaces();
    const addresses = selectAddresses(interfaces, interfaceName);
    if (addresses.join() === store.getState().addresses.join()) return;
    store.setState({ isConnected: addresses.length > 0, name: null, addresses });
    if (addresses.length > 0) updateName(interfaces, addresses);
  }

  updateAddresses();
  setInterval(updateAddresses, POLL_INTERVAL_MS).unref();
  return { getState: store.getState, subscribe: store.subscribe };
}
