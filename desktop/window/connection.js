import { createConfiguredAccount } from '@roomchoir/mobile/src/services/account';
import { io } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';

import { createMirrorDevice } from './mirrorDevice.js';

const SECRET_KEY = 'roomchoir.secret';

/** Moves the secret out of the address bar, to where a reload still finds it. */
function takeSecret() {
  if (location.hash) {
    sessionStorage.setItem(SECRET_KEY, location.hash.slice(1));
    history.replaceState(null, '', location.pathname);
  }
  return sessionStorage.getItem(SECRET_KEY);
}

/** Connects to the app that serves this page. Returns a store of `{ device, account, isDisconnected }`. */
export function connectToApp() {
  const store = createStore(() => ({ device: null, account: null, isDisconnected: false }));
  const socket = io({ transports: ['websocket'], auth: { secret: takeSecret() } });
  const reportVisibility = () => socket.emit('visibility', !document.hidden);

  socket.on('connect', () => {
    store.setState({ isDisconnected: false });
    reportVisibility();
  });
  socket.on('connect_error', () => store.setState({ isDisconnected: true }));
  socket.on('disconnect', () => store.setState({ isDisconnected: true }));
  document.addEventListener('visibilitychange', reportVisibility);
  // The address of a later run differs only in its fragment, which by itself loads no page.
  window.addEventListener('hashchange', () => location.reload());

  createMirrorDevice(socket).then((device) => store.setState({ device, account: createConfiguredAccount(device) }));
  return store;
}
