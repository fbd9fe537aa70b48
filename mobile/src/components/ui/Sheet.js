import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../contexts/ThemeContext';
import { useDragToDismiss } from '../../hooks/useDragToDismiss';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SPACING } from '../../theme';
import { ConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

function SheetPanel({ title, description, footer, onDismiss, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isDocked = !useLayout().isWide;
  const titleRef = useRef(null);
  const { dragOffset, dragHandlers } = useDragToDismiss(onDismiss);

  return (
    <ModalFrame
      title={title}
      titleRef={titleRef}
      isDocked={isDocked}
      dragOffset={dragOffset}
      onDismiss={onDismiss}
      style={isDocked ? [styles.docked, { paddingBottom: insets.bottom }] : styles.floating}
    >
      <View {...(isDocked && dragHandlers)}>
        {isDocked && <View style={styles.handle} />}
        <View style={styles.header}>
          <Text ref={titleRef} role="heading" aria-level={2} variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} isFilled onPress={onDismiss} />
        </View>
      </View>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {Boolean(description) && <Text tone="secondary">{description}</Text>}
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </ModalFrame>
  );
}

/** A bottom sheet, open while mounted, and centred in a wide window. With `isDirty`, it asks before it closes. */
export function Sheet({ onClose, isDirty, ...panelProps }) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      <Layer>
        <SheetPanel onDismiss={() => (isDirty ? setIsConfirmingDiscard(true) : onClose())} {...panelProps} />
      </Layer>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('discard.title')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    docked: {
      maxWidth: 600,
      borderBottomWidth: 0,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
    },
    floating: { maxWidth: 520, padding: SPACING.sm, paddingTop: SPACING.lg, borderRadius: RADIUS.sheet },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginTop: SPACING.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.track,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
    },
    title: { flex: 1, userSelect: 'none' },
    content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
    footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
  });
