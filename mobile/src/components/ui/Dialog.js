import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Layer } from './Layer';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

/** A centred question, open while mounted. Without `onClose`, only its actions close it. */
export function Dialog({ icon, tone, title, message, actions = [], isUrgent, onClose, children }) {
  const titleRef = useRef(null);

  return (
    <Layer isUrgent={isUrgent}>
      <ModalFrame title={title} titleRef={titleRef} onDismiss={onClose} style={styles.panel}>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {icon && (
            <View style={styles.icon}>
              <IconTile icon={icon} tone={tone} diameter={60} />
            </View>
          )}
          <View style={styles.group}>
            <Text ref={titleRef} role="heading" aria-level={2} variant="title" isCentered>
              {title}
            </Text>
            {Boolean(message) && (
              <Text tone="secondary" isCentered>
                {message}
              </Text>
            )}
          </View>
          {children}
          <View style={styles.group}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        </ScrollView>
      </ModalFrame>
    </Layer>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 360, borderRadius: RADIUS.card },
  content: { gap: SPACING.lg, padding: 20, paddingTop: SPACING.xl },
  icon: { alignItems: 'center' },
  group: { gap: SPACING.sm },
});
