import App from '@roomchoir/mobile/App';
import { registerRootComponent } from 'expo';
import { useStore } from 'zustand';

import { connectToApp } from './connection.js';
import { DisconnectedScreen } from './DisconnectedScreen.js';

const connection = connectToApp();

function AppWindow() {
  const { device, account, isDisconnected } = useStore(connection);
  if (isDisconnected) return <DisconnectedScreen settings={device?.stores.settings.getState()} />;
  return device && <App device={device} account={account} />;
}

registerRootComponent(AppWindow);
