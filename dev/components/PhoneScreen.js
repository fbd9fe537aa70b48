import { EmptyState } from '@roomchoir/mobile/src/components/ui';
import { useTheme } from '@roomchoir/mobile/src/contexts/ThemeContext.js';
import { SPACING } from '@roomchoir/mobile/src/theme.js';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SystemPrompt } from './SystemPrompt.js';

/** Shows the app, `children`, while it is in front, under the system's dialogs. */
export function PhoneScreen({ hardware, children }) {
  const { colors } = useTheme();
  const isAppOpen = useStore(hardware.store, (state) => state.isAppOpen);

  return (
    <>
      <View inert={!isAppOpen} style={styles.app}>
        {children}
      </View>
      {!isAppOpen && (
        <View style={[styles.launcher, { backgroundColor: colors.page }]}>
          <EmptyState
            icon="apps-outline"
            tone="neutral"
            title="Roomchoir is in the background"
            action={{ label: 'Open Roomchoir', onPress: () => hardware.store.setState({ isAppOpen: true }) }}
          />
        </View>
      )}
      <SystemPrompt hardware={hardware} />
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  launcher: { position: 'absolute', inset: 0, justifyContent: 'center', padding: SPACING.xl },
});
