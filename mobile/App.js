import { LANGUAGES } from '@roomchoir/core';
import { getLocales } from 'expo-localization';

import { AppContent } from './src/components/app/AppContent';
import { AppRoot } from './src/components/app/AppRoot';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { AppProviders } from './src/contexts/AppProviders';
import { ErrorScreen } from './src/screens/ErrorScreen';

/** `device` is described in docs/device-api.md. `account` may be null. */
export default function App({ device, account }) {
  function renderCrash(error, onRetry) {
    const { language, theme } = device.stores.settings.getState();
    return <ErrorScreen kind="crash" language={language} theme={theme} error={error} onRetry={onRetry} />;
  }

  return (
    <AppRoot>
      <ErrorBoundary renderFallback={renderCrash}>
        <AppProviders device={device} account={account}>
          <AppContent />
        </AppProviders>
      </ErrorBoundary>
    </AppRoot>
  );
}

/** For an entry point whose `createDevice` failed. With no settings to read, it follows the system. */
export function StartupErrorScreen({ error, onRetry }) {
  const systemLanguages = getLocales().map((locale) => locale.languageCode);
  const language = systemLanguages.find((languageCode) => LANGUAGES.includes(languageCode)) ?? 'en';

  return (
    <AppRoot>
      <ErrorScreen kind="startup" language={language} theme="system" error={error} onRetry={onRetry} />
    </AppRoot>
  );
}
