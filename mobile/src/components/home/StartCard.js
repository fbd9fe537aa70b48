import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../contexts/DeviceContext';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useIsComputer } from '../../hooks/useIsComputer';
import { useLayout } from '../../hooks/useLayout';
import { useRunCommand } from '../../hooks/useRunCommand';
import { SPACING } from '../../theme';
import { HouseScene } from '../art/HouseScene';
import { Button, Card, Text } from '../ui';
import { Note } from './Note';

const countPresentPeers = ({ byId }) => Object.values(byId).filter((peer) => peer.state !== 'lost').length;

export function StartCard() {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const { isWide, isNarrow } = useLayout();
  const { canCapture, captureUnsupportedReason, isReadyOnlyWhileOpen } = useDevice().capabilities;
  const isComputer = useIsComputer();
  const isConnected = useDeviceStore('network', (network) => network.isConnected);
  const peerCount = useDeviceStore('peers', countPresentPeers);

  return (
    <Card>
      <View style={isWide ? styles.stacked : styles.sideBySide}>
        {!isNarrow && (
          <HouseScene width={isWide ? 220 : 112} speakerCount={peerCount} emblem="note" isSourceComputer={isComputer} />
        )}
        <View style={[styles.texts, !isWide && styles.growing]}>
          <Text variant="title" isCentered={isWide}>
            {canCapture ? t('start.title') : t('speakerOnly.title')}
          </Text>
          <Text variant="caption" tone="secondary" isCentered={isWide}>
            {canCapture ? t('start.message') : t(`speakerOnly.reason.${captureUnsupportedReason}`)}
          </Text>
        </View>
      </View>
      {canCapture && (
        <Button
          label={t('start.action')}
          icon="radio-outline"
          isDisabled={!isConnected}
          onPress={() => runCommand('startSharing', {})}
        />
      )}
      {isReadyOnlyWhileOpen && <Note text={t('speakerOnly.whileOpen')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row-reverse', alignItems: 'center', gap: SPACING.md },
  stacked: { alignItems: 'center', gap: SPACING.xl, padding: SPACING.sm },
  texts: { gap: 6, maxWidth: '100%' },
  growing: { flex: 1 },
});
