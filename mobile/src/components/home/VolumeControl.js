import { VOLUME_RANGE } from '@roomchoir/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { SPACING } from '../../theme';
import { IconButton, Slider } from '../ui';

/** A room's mute button and volume slider, on the source or on that speaker itself. */
export function VolumeControl({ roomId, name, label }) {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const room = useDeviceStore('session', ({ source, speaker }) => speaker ?? source?.rooms[roomId]);
  if (!room) return null;

  const { volume, muted } = room;
  return (
    <View style={styles.control}>
      <IconButton
        icon={muted ? 'volume-mute' : 'volume-medium-outline'}
        tone={muted ? 'warning' : 'neutral'}
        label={t('common:namedAction', { action: muted ? t('room.unmute') : t('room.mute'), name })}
        onPress={() => runCommand('updateRoom', roomId, { muted: !muted })}
      />
      <Slider
        label={label}
        value={volume}
        {...VOLUME_RANGE}
        isDimmed={muted}
        onChange={(nextVolume) => runCommand('updateRoom', roomId, { volume: nextVolume })}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  slider: { flex: 1 },
});
