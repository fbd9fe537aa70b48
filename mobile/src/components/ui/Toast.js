import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider as ToastQueueProvider } from '@gluestack-ui/toast';
import { createContext, use, useCallback, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeProvider, useStyles } from '../../contexts/ThemeContext';
import { interpolateRange, useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { RADIUS, SPACING } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Material Design keeps a snackbar for 4 to 10 seconds; one with an action needs the longest. */
const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 10_000;
const MAX_WIDTH = 440;
const TONE_ICONS = { good: 'checkmark-circle', warning: 'alert-circle', bad: 'alert-circle' };

/** gluestack passes null as `children` half a second before it removes a toast, which is the time to fade out. */
function ToastPresence({ children }) {
  const [content] = useState(children);
  const visibility = useAnimatedNumber(children ? 1 : 0, { initialValue: 0 });
  const transform = [{ translateY: interpolateRange(visibility, -24, 0) }];
  return <Animated.View style={{ opacity: visibility, transform }}>{content}</Animated.View>;
}

const ToastWrapper = ({ children }) => children;
const useToastQueue = createToastHook(ToastWrapper, ToastPresence);

function ToastCard({ message, tone, action, onClose }) {
  const styles = useStyles(createStyles);
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * SPACING.lg);
  // gluestack's own SafeAreaView has an effect only on iOS.
  const { top } = useSafeAreaInsets();
  const marginTop = SPACING.sm + Platform.select({ ios: 0, default: top });

  function handleAction() {
    onClose();
    action.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, { width, marginTop }]}>
      <Icon name={TONE_ICONS[tone] ?? 'information-circle'} size={22} tone={tone} />
      <View style={styles.body}>
        <Text testID="toast">{message}</Text>
        {action && <Button label={action.label} isCompact onPress={handleAction} style={styles.action} />}
      </View>
    </View>
  );
}

const ShowToastContext = createContext(null);

/** gluestack's hook renders its callers for every toast. This context's value is stable. */
function ShowToastProvider({ children }) {
  const { show, close } = useToastQueue();
  const showToast = useCallback(
    (message, { tone = 'brand', action } = {}) => {
      AccessibilityInfo.announceForAccessibility(message);
      show({
        id: message,
        placement: 'top',
        duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
        // A toast is dark in both themes, so that it stands out from white cards.
        render: ({ id }) => (
          <ThemeProvider preference="dark">
            <ToastCard message={message} tone={tone} action={action} onClose={() => close(id)} />
          </ThemeProvider>
        ),
      });
    },
    [show, close],
  );
  return <ShowToastContext value={showToast}>{children}</ShowToastContext>;
}

export function ToastProvider({ children }) {
  return (
    <OverlayProvider>
      <ToastQueueProvider>
        <ShowToastProvider>{children}</ShowToastProvider>
      </ToastQueueProvider>
    </OverlayProvider>
  );
}

/** Returns `showToast(message, { tone, action })`. */
export const useToast = () => use(ShowToastContext);

const createStyles = (colors) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      gap: SPACING.md,
      padding: 14,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.raised,
      boxShadow: `0 8px 28px ${colors.shadow}`,
    },
    body: { flex: 1, gap: SPACING.sm },
    action: { alignSelf: 'flex-start' },
  });
