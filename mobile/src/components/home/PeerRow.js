import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../contexts/DeviceContext';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useLayout } from '../../hooks/useLayout';
import { useRunCommand } from '../../hooks/useRunCommand';
import { getPlatformIcon } from '../../lib/icons';
import { getPeerStatus } from '../../lib/sessionStatus';
import { SPACING } from '../../theme';
import { Button, IconTile, Text } from '../ui';

const STATUS_TONES = {
  available: 'good',
  source: 'accent',
  requested: 'brand',
  connecting: 'brand',
  declined: 'warning',
  updateSelf: 'warning',
  updatePeer: 'warning',
};

const STATUS_ACTIONS = {
  available: { key: 'invite', commandName: 'inviteSpeaker' },
  speaker: { key: 'invite', commandName: 'inviteSpeaker' },
  source: { key: 'invite', commandName: 'inviteSpeaker' },
  declined: { key: 'askAgain', commandName: 'inviteSpeaker' },
  requested: { key: 'cancel', commandName: 'removeSpeaker' },
  connecting: { key: 'cancel', commandName: 'removeSpeaker' },
};

/** Leaves out `lastSeenAt`, so that a heartbeat renders nothing. */
const summarizePeer = (peer) =>
  peer && { name: peer.displayName, platform: peer.platform, status: getPeerStatus(peer) };

export function PeerRow({ peerId, isDisabled }) {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const { isTextOnly } = useLayout();
  const { canCapture } = useDevice().capabilities;
  const peer = useDeviceStore('peers', ({ byId }) => summarizePeer(byId[peerId]));
  if (!peer) return null;

  const { name, platform, status } = peer;
  const action = canCapture && STATUS_ACTIONS[status];
  const actionLabel = action && t(`peer.action.${action.key}`);

  return (
    <View testID={`peer-${peerId}`} style={styles.row}>
      <View style={[styles.summary, isTextOnly && styles.fullWidth]}>
        <IconTile icon={getPlatformIcon(platform)} tone={status === 'lost' ? 'neutral' : 'brand'} />
        <View accessible style={styles.texts}>
          <Text variant="label">{name}</Text>
          <Text variant="caption" tone={STATUS_TONES[status] ?? 'secondary'}>
            {t(`peer.status.${status}`, { name })}
          </Text>
        </View>
      </View>
      {action && (
        <Button
          label={actionLabel}
          aria-label={t('common:namedAction', { action: actionLabel, name })}
          variant="secondary"
          isCompact
          isDisabled={isDisabled}
          onPress={() => runCommand(action.commandName, peerId)}
          style={styles.action}
        />
      )}
    </View>
  );
}

// The button wraps onto a line of its own, at full width, when the name would have too little room beside it.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  summary: {
    flexGrow: 1000,
    flexBasis: 140,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  fullWidth: { flexBasis: '100%' },
  texts: { flex: 1, gap: 2 },
  action: { flexGrow: 1 },
});
