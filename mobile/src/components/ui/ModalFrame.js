import { useRef } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../contexts/ThemeContext';
import { interpolateRange, useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useModalBehavior } from '../../hooks/useModalBehavior';
import { SPACING } from '../../theme';
import { useLayerState } from './Layer';

/** What sheets and dialogs share: the scrim, the transition, focus, dismissal, and room for the keyboard. */
export function ModalFrame({ title, titleRef, isDocked, dragOffset = 0, onDismiss, style, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isOpen, isActive } = useLayerState();
  const panelRef = useRef(null);
  const visibility = useAnimatedNumber(isOpen ? 1 : 0, { initialValue: 0 });
  const transform = [{ translateY: interpolateRange(visibility, isDocked ? 240 : 16, 0) }, { translateY: dragOffset }];
  const safePadding = {
    paddingTop: insets.top + SPACING.lg,
    paddingBottom: isDocked ? 0 : insets.bottom + SPACING.lg,
  };

  useModalBehavior({ isActive, isOpen, panelRef, titleRef, onDismiss });

  return (
    <>
      <Animated.View style={[styles.scrim, { opacity: visibility }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss?.()} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View style={[styles.passThrough, isDocked ? styles.docked : styles.centered, safePadding]}>
          <Animated.View
            ref={panelRef}
            role="dialog"
            aria-modal
            aria-label={title}
            tabIndex={-1}
            onAccessibilityEscape={onDismiss}
            style={[styles.panel, style, { opacity: visibility, transform }]}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    fill: { flex: 1, cursor: 'auto' },
    passThrough: { flex: 1, pointerEvents: 'box-none' },
    docked: { alignItems: 'center', justifyContent: 'flex-end' },
    centered: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
    panel: {
      width: '100%',
      flexShrink: 1,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.surface,
      boxShadow: `0 12px 48px ${colors.shadow}`,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
