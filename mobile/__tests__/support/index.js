import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { AppProviders } from '../../src/contexts/AppProviders';
import { createScriptedDevice } from './scriptedDevice';

export * from './builders';
export { createScriptedDevice };

export function renderWithDevice(element, device = createScriptedDevice(), account = null) {
  return renderAsync(element, {
    wrapper: ({ children }) => (
      <AppProviders device={device} account={account}>
        {children}
      </AppProviders>
    ),
  });
}

export const pressControl = (role, name) => fireEventAsync.press(screen.getByRole(role, { name }));
export const pressButton = (name) => pressControl('button', name);
