import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, Page, Text } from '../components/ui';
import { AppearanceProviders } from '../contexts/AppProviders';
import { SPACING } from '../theme';

function ErrorPage({ kind, error, onRetry }) {
  const { t } = useTranslation('app');
  const retryAction = {
    label: t('common:retry'),
    icon: 'refresh',
    variant: 'primary',
    isCompact: false,
    onPress: onRetry,
  };

  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="construct-outline"
          tone="accent"
          title={t(`error.${kind}.title`)}
          message={t(`error.${kind}.message`)}
          action={onRetry && retryAction}
        />
        <Text selectable variant="caption" tone="secondary" isCentered>
          {t('error.details', { details: error?.message ?? String(error) })}
        </Text>
      </ScrollView>
    </Page>
  );
}

/** Stands alone, since it replaces the whole app. `kind` is crash or startup. */
export function ErrorScreen({ theme, language, ...pageProps }) {
  return (
    <AppearanceProviders theme={theme} language={language}>
      <ErrorPage {...pageProps} />
    </AppearanceProviders>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xxl },
});
