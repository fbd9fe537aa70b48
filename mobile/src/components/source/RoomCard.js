import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useLayout } from '../../hooks/useLayout';
import { formatSignedMs } from '../../lib/format';
import { getRoomStatus } from '../../lib/sessionStatus';
import { SPACING } from '../../theme';
import { SleepTimerSheet } from '../extras/SleepTimerSheet';
import { SyncDetailsSheet } from '../extras/SyncDetailsSheet';
import { ToneSheet } from '../extras/ToneSheet';
import { Note } from '../home/Note';
import { HealthButton, RoomFigures } from '../home/RoomFigures';
import { VolumeControl } from '../home/VolumeControl';
import { Badge, Card, IconButton, Text } from '../ui';
import { RoomAdjustments } from './RoomAdjustments';
import { SleepBadge } from './SleepBadge';

const SHEETS = { syncDetails: SyncDetailsSheet, tone: ToneSheet, sleepTimer: SleepTimerSheet };

/** Names each setting that differs from its default, so that a closed card hides nothing. */
function RoomBadges({ roomId }) {
  const { t } = useTranslation('home');
  const { channel, manualOffsetMs, sleepEndsAt } = useDeviceStore('session', ({ source }) => {
    const room = source?.rooms[roomId];
    return { channel: room?.channel ?? 'stereo', manualOffsetMs: room?.manualOffsetMs, sleepEndsAt: room?.sleepEndsAt };
  });

  return (
    <>
      {channel !== 'stereo' && <Badge tone="brand" label={t(`common:channel.${channel}`)} />}
      {Boolean(manualOffsetMs) && <Badge label={formatSignedMs(t, manualOffsetMs)} />}
      <SleepBadge sleepEndsAt={sleepEndsAt} />
    </>
  );
}

function RoomStatus({ roomId }) {
  const { t } = useTranslation('home');
  const peerState = useDeviceStore('peers', ({ byId }) => byId[roomId]?.state);
  const pauseReason = useDeviceStore('session', ({ source }) => source?.rooms[roomId]?.pauseReason);
  const status = useDeviceStore('stats', ({ byId, slowRoomId }) => {
    const problem = byId[roomId]?.problem ?? (slowRoomId === roomId ? 'slowOutput' : null);
    return getRoomStatus({ peerState, pauseReason, problem, health: byId[roomId]?.health });
  });
  return status && <Note text={t(status.key)} tone={status.tone} style={styles.status} />;
}

export const RoomCard = memo(function RoomCard({ roomId, isOwnRoom }) {
  const { t } = useTranslation('home');
  const { isTextOnly } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const [sheetName, setSheetName] = useState(null);
  const name = useDeviceStore('session', ({ source }) => source?.rooms[roomId]?.name);
  if (name === undefined) return null;

  const OpenSheet = SHEETS[sheetName];
  const nameAction = (action) => t('common:namedAction', { action, name });

  return (
    <>
      <Card style={styles.card} role="group" aria-label={name} testID={`room-${roomId}`}>
        <View style={styles.overview}>
          <View style={styles.header}>
            <View style={[styles.title, isTextOnly && styles.fullWidth]}>
              <Text variant="heading" style={styles.name}>
                {name}
              </Text>
              {isOwnRoom && <Badge tone="accent" label={t('common:thisDevice')} />}
              {!isExpanded && <RoomBadges roomId={roomId} />}
            </View>
            <View style={styles.buttons}>
              <HealthButton roomId={roomId} name={name} onPress={() => setSheetName('syncDetails')} />
              <IconButton
                icon={isExpanded ? 'chevron-up' : 'options-outline'}
                label={nameAction(t('room.adjust'))}
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            </View>
          </View>
          <RoomFigures roomId={roomId} style={[styles.figures, !isTextOnly && styles.figuresUnderName]} />
          <VolumeControl roomId={roomId} name={name} label={nameAction(t('room.volume'))} />
        </View>
        {isExpanded && <RoomAdjustments roomId={roomId} isOwnRoom={isOwnRoom} onOpenSheet={setSheetName} />}
        <RoomStatus roomId={roomId} />
      </Card>
      {OpenSheet && <OpenSheet roomId={roomId} onClose={() => setSheetName(null)} />}
    </>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  overview: { paddingHorizontal: 6, paddingVertical: SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: 10 },
  title: {
    flexGrow: 1,
    flexBasis: 120,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: SPACING.xs,
    paddingVertical: 10,
    paddingRight: SPACING.xs,
  },
  fullWidth: { flexBasis: '100%' },
  name: { maxWidth: '100%', marginRight: 2 },
  buttons: { flexDirection: 'row', alignSelf: 'flex-start' },
  figures: { paddingHorizontal: 10, pointerEvents: 'none' },
  figuresUnderName: { marginTop: -6 },
  status: { paddingHorizontal: SPACING.lg, paddingBottom: 14 },
});
