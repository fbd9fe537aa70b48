import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme';
import { Page } from './Page';
import { Text } from './Text';

export const CONTENT_MAX_WIDTH = 680;
/** The now-playing bar's height with the largest text, and its margins. */
const BOTTOM_CLEARANCE = 104;

/** A tab's scrolling page. */
export function Screen({ title, maxWidth = CONTENT_MAX_WIDTH, children }) {
  const { isWide } = useLayout();

  return (
    <Page>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isWide && styles.wideContent, { maxWidth }]}
        >
          {Boolean(title) && (
            <Text role="heading" aria-level={1} variant="display" style={styles.title}>
              {title}
            </Text>
          )}
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    alignSelf: 'center',
    width: '100%',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: 20,
    paddingBottom: BOTTOM_CLEARANCE,
  },
  wideContent: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xxl },
  title: { paddingHorizontal: SPACING.xs },
});
