import { VOLUME_RANGE } from '@roomchoir/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useSessionSummary } from '../../hooks/useSessionSummary';
import { useStopSession } from '../../hooks/useStopSession';
import { SPACING } from '../../theme';
import { LevelMeter } from '../art/LevelMeter';
import { Note } from '../home/Note';
import { HealthButton, RoomFigures } from '../home/RoomFigures';
import { VolumeControl } from '../home/VolumeControl';
import { Badge, Button, Card, Text } from '../ui';
import { RemoteButtons } from './RemoteButtons';

const STATES_WITH_ADVICE = ['hostSilent', 'captureBlocked', 'audioBlocked', 'reconnecting'];

function PlaybackStatus({ roomId }) {
  const { t } = useTranslation('home');
  const { title, detail } = useSessionSummary();
  const state = useDeviceStore('session', ({ speaker }) => speaker?.state);
  const problem = useDeviceStore('stats', ({ byId }) => byId[roomId]?.problem);
  const problemText = state === 'playing' && problem && t(`room.problem.${problem}`);
  const advice = STATES_WITH_ADVICE.includes(state) ? t(`speaker.advice.${state}`) : problemText;

  return (
    <View aria-live="polite" style={styles.status}>
      <Text testID="speaker-state" variant="display" isCentered>
        {title}
      </Text>
      <Text tone="secondary" isCentered>
        {detail}
      </Text>
      {Boolean(advice) && (
        <Text variant="caption" tone={state === 'hostSilent' ? 'neutral' : 'warning'} isCentered style={styles.advice}>
          {advice}
        </Text>
      )}
    </View>
  );
}

export function PlaybackCard({ onOpenSyncDetails }) {
  const { t } = useTranslation('home');
  const { stopLabel, stopSession } = useStopSession();
  const { id: roomId, name } = useDeviceStore('identity');
  const canUseRemote = useDeviceStore('session', ({ speaker }) => speaker?.canUseRemote);
  const channel = useDeviceStore('session', ({ speaker }) => speaker?.channel ?? 'stereo');
  const volumeLimit = useDeviceStore('preferences', (preferences) => preferences.volumeLimit);

  return (
    <Card isList>
      <View style={styles.main}>
        <View style={styles.meter}>
          <LevelMeter size={88} hasHalo />
        </View>
        <PlaybackStatus roomId={roomId} />
        {channel !== 'stereo' && (
          <View style={styles.channel}>
            <Badge tone="brand" label={t(`common:channel.${channel}`)} />
          </View>
        )}
        {canUseRemote && <RemoteButtons />}
        <View style={styles.volume}>
          <VolumeControl roomId={roomId} name={name} label={t('speaker.localVolume')} />
        </View>
        {volumeLimit < VOLUME_RANGE.max && <Note text={t('room.volumeLimit', { limit: volumeLimit })} />}
        <Button label={stopLabel} icon="stop" variant="danger" onPress={stopSession} />
      </View>
      <View style={styles.footer}>
        <RoomFigures roomId={roomId} style={styles.figures} />
        <HealthButton roomId={roomId} name={name} onPress={onOpenSyncDetails} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  main: { gap: SPACING.md, padding: SPACING.lg },
  meter: { alignItems: 'center', paddingTop: SPACING.xl, paddingBottom: 20 },
  status: { gap: 2 },
  channel: { alignItems: 'center' },
  advice: { marginTop: 6 },
  volume: { marginHorizontal: -10 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  figures: { flex: 1, paddingVertical: SPACING.xs },
});
