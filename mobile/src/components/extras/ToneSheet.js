import { TONE_RANGE_DB } from '@roomchoir/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { formatSignedNumber } from '../../lib/format';
import { Button, Card, Sheet, Slider, SwitchRow, Text } from '../ui';

const FLAT_TONE = { bassDb: 0, trebleDb: 0, isSmallSpeaker: false };

function ToneSlider({ label, value, onChange }) {
  return (
    <View>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <Slider label={label} {...TONE_RANGE_DB} value={value} formatValue={formatSignedNumber} onChange={onChange} />
    </View>
  );
}

export function ToneSheet({ roomId, onClose }) {
  const { t } = useTranslation('extras');
  const runCommand = useRunCommand();
  const room = useDeviceStore('session', (session) => session.source?.rooms[roomId]);
  if (!room) return null;

  const updateRoom = (changes) => runCommand('updateRoom', roomId, changes);
  const isFlat = Object.entries(FLAT_TONE).every(([field, value]) => room[field] === value);
  const footer = (
    <Button variant="secondary" label={t('tone.reset')} isDisabled={isFlat} onPress={() => updateRoom(FLAT_TONE)} />
  );

  return (
    <Sheet title={t('tone.title')} description={room.name} footer={footer} onClose={onClose}>
      <Card>
        <ToneSlider label={t('tone.bass')} value={room.bassDb} onChange={(bassDb) => updateRoom({ bassDb })} />
        <ToneSlider label={t('tone.treble')} value={room.trebleDb} onChange={(trebleDb) => updateRoom({ trebleDb })} />
      </Card>
      <Card isList>
        <SwitchRow
          icon="phone-portrait-outline"
          label={t('tone.smallSpeaker')}
          description={t('tone.smallSpeakerHint')}
          value={room.isSmallSpeaker}
          onValueChange={(isSmallSpeaker) => updateRoom({ isSmallSpeaker })}
        />
      </Card>
      <Text variant="caption" tone="secondary" isCentered>
        {t('tone.headroomHint')}
      </Text>
    </Sheet>
  );
}
