import { useStore } from 'zustand';

import { LayerHost } from '../components/ui/Layer';
import { ToastProvider } from '../components/ui/Toast';
import { DeviceContext } from './DeviceContext';
import { LanguageProvider } from './LanguageContext';
import { ThemeProvider } from './ThemeContext';

/** The contexts that every screen, sheet and dialog needs. Theme and language follow the device's settings. */
export function AppProviders({ device, children }) {
  const theme = useStore(device.stores.settings, (settings) => settings.theme);
  const language = useStore(device.stores.settings, (settings) => settings.language);

  return (
    <DeviceContext value={device}>
      <ThemeProvider preference={theme}>
        <LanguageProvider language={language}>
          <ToastProvider>
            <LayerHost>{children}</LayerHost>
          </ToastProvider>
        </LanguageProvider>
      </ThemeProvider>
    </DeviceContext>
  );
}
