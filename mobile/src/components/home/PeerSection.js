import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { Card, EmptyState, IconButton, Section } from '../ui';
import { AddDeviceSheet } from './AddDeviceSheet';
import { PeerRow } from './PeerRow';

const listPeerIdsByName = ({ byId }) =>
  Object.values(byId)
    .sort((first, second) => first.displayName.localeCompare(second.displayName))
    .map((peer) => peer.id);

/** The nearby devices, apart from `speakerIds`, which have cards of their own. */
export function PeerSection({ title, speakerIds = [] }) {
  const { t } = useTranslation('home');
  const [isAdding, setIsAdding] = useState(false);
  const isConnected = useDeviceStore('network', (network) => network.isConnected);
  const peerIds = useDeviceStore('peers', listPeerIdsByName).filter((id) => !speakerIds.includes(id));
  const hasPeers = peerIds.length > 0;
  const hasSpeakers = speakerIds.length > 0;

  return (
    <Section
      title={title}
      description={!hasPeers && hasSpeakers && t('peer.allJoined')}
      action={
        <IconButton
          icon="add"
          tone="brand"
          isFilled
          label={t('addDevice.title')}
          isDisabled={!isConnected}
          onPress={() => setIsAdding(true)}
          style={styles.addButton}
        />
      }
    >
      {hasPeers && (
        <Card isList>
          {peerIds.map((peerId) => (
            <PeerRow key={peerId} peerId={peerId} isDisabled={!isConnected} />
          ))}
        </Card>
      )}
      {!hasPeers && !hasSpeakers && (
        <Card>
          <EmptyState
            icon="search"
            title={t('empty.title')}
            tips={[t('empty.openApp'), t('empty.sameNetwork'), t('empty.address')]}
          />
        </Card>
      )}
      {isAdding && <AddDeviceSheet onClose={() => setIsAdding(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ addButton: { marginVertical: -4 } });
