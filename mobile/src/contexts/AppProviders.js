import { useStore } from 'zustand';

import { WindowFrame } from '../components/app/WindowFrame';
import { LayerHost } from '../components/ui/Layer';
import { ToastProvider } from '../components/ui/Toast';
import { AccountProvider } from './AccountContext';
import { DeviceContext } from './DeviceContext';
import { LanguageProvider } from './LanguageContext';
import { ThemeProvider } from './ThemeContext';

/** The contexts that need no device. */
export function AppearanceProviders({ theme, language, children }) {
  return (
    <ThemeProvider preference={theme}>
      <LanguageProvider language={language}>
        <WindowFrame>{children}</WindowFrame>
      </LanguageProvider>
    </ThemeProvider>
  );
}

/** The contexts that every screen, sheet and dialog needs. Theme and language follow the device's settings. */
export function AppProviders({ device, account, children }) {
  const theme = useStore(device.stores.settings, (settings) => settings.theme);
  const language = useStore(device.stores.settings, (settings) => settings.language);

  return (
    <DeviceContext value={device}>
      <AppearanceProviders theme={theme} language={language}>
        <AccountProvider account={account}>
          <ToastProvider>
            <LayerHost>{children}</LayerHost>
          </ToastProvider>
        </AccountProvider>
      </AppearanceProviders>
    </DeviceContext>
  );
}
