import { registerRootComponent } from 'expo';
import { AppRegistry } from 'react-native';
import { create } from 'zustand';

import App, { StartupErrorScreen } from './App';
import { SERVICE_TASK_NAME } from './modules/roomchoir';
import { createConfiguredAccount } from './src/services/account';
import { phoneModules } from './src/services/phone/phoneModules';
import { startPhone } from './src/services/phone/startPhone';

// The device belongs to the process, not to a component: Android runs it with no Activity, and the screens attach later.
const useStartup = create(() => ({ device: null, account: null, error: null }));

async function startDevice() {
  useStartup.setState({ error: null });
  try {
    const { device } = await startPhone(phoneModules);
    useStartup.setState({ device, account: createConfiguredAccount(device) });
  } catch (error) {
    useStartup.setState({ error });
    await phoneModules.native.background?.stopService();
  }
}

function Root() {
  const { device, account, error } = useStartup();
  if (error) return <StartupErrorScreen error={error} onRetry={startDevice} />;
  return device && <App device={device} account={account} />;
}

startDevice();
// The task never settles here: the service finishes it when it stops.
AppRegistry.registerHeadlessTask(SERVICE_TASK_NAME, () => () => new Promise(() => {}));
registerRootComponent(Root);
