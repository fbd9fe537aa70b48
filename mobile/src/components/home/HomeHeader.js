import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { RADIUS, SPACING } from '../../theme';
import { Badge, Icon, Text, Touchable } from '../ui';

const ROLE_BADGES = {
  idle: { tone: 'neutral' },
  source: { tone: 'accent', icon: 'radio' },
  speaker: { tone: 'brand', icon: 'volume-high' },
};

function NetworkName() {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const { isConnected, name, canRequestName } = useDeviceStore('network');
  const content = (
    <>
      <Icon name={isConnected ? 'wifi' : 'cloud-offline-outline'} size={16} tone="secondary" />
      <Text variant="caption" tone="secondary" style={styles.networkText}>
        {isConnected ? (name ?? t('network.unnamed')) : t('network.none')}
      </Text>
    </>
  );

  if (!isConnected || name || !canRequestName) return <View style={styles.network}>{content}</View>;
  return (
    <Touchable onPress={() => runCommand('requestNetworkName')} style={[styles.network, styles.networkButton]}>
      {content}
      <Text variant="captionStrong" tone="brand" style={styles.networkText}>
        {t('network.showName')}
      </Text>
    </Touchable>
  );
}

export function HomeHeader({ role }) {
  const { t } = useTranslation('home');
  const name = useDeviceStore('identity', (identity) => identity.name);

  return (
    <View style={styles.header}>
      <Text role="heading" aria-level={1} variant="display">
        {name}
      </Text>
      <View style={styles.details}>
        <Badge testID="role-badge" label={t(`common:role.${role}`)} {...ROLE_BADGES[role]} />
        <NetworkName />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingHorizontal: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  network: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  networkButton: { marginVertical: -10, borderRadius: RADIUS.tile },
  networkText: { flexShrink: 1 },
});
