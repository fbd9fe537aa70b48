import { useTranslation } from 'react-i18next';

import { Card, ProgressBar, Row, Text } from '../ui';

const STATUS_STYLES = {
  waiting: { icon: 'ellipsis-horizontal', tone: 'neutral' },
  listening: { icon: 'mic', tone: 'brand' },
  heard: { icon: 'checkmark', tone: 'good' },
  unheard: { icon: 'volume-mute-outline', tone: 'warning' },
};

function getRoomStatus(room, index, currentIndex) {
  if (room.wasHeard) return 'heard';
  if (index === currentIndex) return 'listening';
  return index < currentIndex ? 'unheard' : 'waiting';
}

/** The rooms in the order in which they chirp. Those before `currentIndex` have had their turn. */
export function TuningRoomList({ rooms, currentIndex }) {
  const { t } = useTranslation('extras');
  if (rooms.length === 0) return null;

  return (
    <Card isList>
      {rooms.map((room, index) => {
        const status = getRoomStatus(room, index, currentIndex);
        return <Row key={room.id} {...STATUS_STYLES[status]} label={room.name} value={t(`tune.status.${status}`)} />;
      })}
    </Card>
  );
}

export function TuningProgress({ tuning: { progress, rooms, currentRoomId } }) {
  const { t } = useTranslation('extras');
  return (
    <>
      <ProgressBar label={t('tune.progress')} progress={progress} />
      <Text tone="secondary" isCentered>
        {t('keepQuiet')}
      </Text>
      <TuningRoomList rooms={rooms} currentIndex={rooms.findIndex((room) => room.id === currentRoomId)} />
    </>
  );
}
