import { LANGUAGES } from '@roomchoir/core';
import { AppRoot } from '@roomchoir/mobile/src/components/app/AppRoot';
import { EmptyState, Page } from '@roomchoir/mobile/src/components/ui';
import { AppearanceProviders } from '@roomchoir/mobile/src/contexts/AppProviders';
import { SPACING } from '@roomchoir/mobile/src/theme';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

const BROWSER_SETTINGS = {
  theme: 'system',
  language: LANGUAGES.find((language) => navigator.language.startsWith(language)) ?? 'en',
};

function DisconnectedPage() {
  const { t } = useTranslation('desktop');
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="power-outline" title={t('disconnected.title')} message={t('disconnected.message')} />
      </ScrollView>
    </Page>
  );
}

/** Replaces the app when the device is out of reach. `settings` are its last known ones, if any. */
export function DisconnectedScreen({ settings = BROWSER_SETTINGS }) {
  return (
    <AppRoot>
      <AppearanceProviders theme={settings.theme} language={settings.language}>
        <DisconnectedPage />
      </AppearanceProviders>
    </AppRoot>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl },
});
