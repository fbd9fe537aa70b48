import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { NotificationsBanner } from '../home/NotificationsBanner';
import { PeerSection } from '../home/PeerSection';
import { Columns, Section } from '../ui';
import { RoomCard } from './RoomCard';
import { SessionCard } from './SessionCard';

export function SourceView() {
  const { t } = useTranslation('home');
  const selfId = useDeviceStore('identity', (identity) => identity.id);
  const speakerIds = useDeviceStore('session', ({ source }) => source?.speakerIds ?? []);
  const hasOwnRoom = useDeviceStore('session', ({ source }) => source?.sourcePlaysAlong && selfId in source.rooms);
  const roomIds = hasOwnRoom ? [selfId, ...speakerIds] : speakerIds;

  return (
    <Columns leading={<SessionCard />}>
      {roomIds.length > 0 && (
        <Section title={t('source.roomsTitle')}>
          {roomIds.map((roomId) => (
            <RoomCard key={roomId} roomId={roomId} isOwnRoom={roomId === selfId} />
          ))}
        </Section>
      )}
      <PeerSection title={t('peer.addTitle')} speakerIds={speakerIds} />
      <NotificationsBanner message={t('banners.notifications.whileSharing')} />
    </Columns>
  );
}
