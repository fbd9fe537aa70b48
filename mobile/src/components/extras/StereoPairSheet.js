import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRunCommand } from '../../hooks/useRunCommand';
import { SPACING } from '../../theme';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconButton,
  IconTile,
  SegmentedControl,
  Sheet,
  Text,
  Touchable,
} from '../ui';
import { useSoundingRooms } from './useSoundingRooms';

const SIDES = ['left', 'right'];

/** Each side is the room that the user chose, else one that plays that channel already, else the next free room. */
function resolvePair(rooms, chosenIds) {
  const findRoom = (side, candidates) =>
    candidates.find((room) => room.id === chosenIds[side]) ??
    candidates.find((room) => room.channel === side) ??
    candidates[0];
  const left = findRoom('left', rooms);
  const otherRooms = rooms.filter((room) => room !== left);
  return { left, right: findRoom('right', otherRooms) };
}

function SideTile({ side, room }) {
  const { t } = useTranslation('extras');
  const runCommand = useRunCommand();
  const sideName = t(`common:channel.${side}`);

  return (
    <Touchable
      aria-label={t('pair.identify', { side: sideName, name: room.name })}
      onPress={() => runCommand('identifyRoom', room.id)}
      style={styles.tile}
    >
      <IconTile icon="volume-high" tone={side === 'left' ? 'brand' : 'accent'} diameter={56} />
      <Text variant="captionStrong" tone="secondary">
        {sideName}
      </Text>
      <Text variant="label" isCentered style={styles.name}>
        {room.name}
      </Text>
    </Touchable>
  );
}

function SidePicker({ side, rooms, value, onChange }) {
  const { t } = useTranslation('extras');
  const label = t(`pair.picker.${side}`);
  const options = rooms.map((room) => ({ value: room.id, label: room.name }));

  return (
    <View style={styles.picker}>
      <Text aria-hidden variant="captionStrong" tone="secondary">
        {label}
      </Text>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

export function StereoPairSheet({ onClose }) {
  const { t } = useTranslation('extras');
  const runCommand = useRunCommand();
  const rooms = useSoundingRooms();
  const [chosenIds, setChosenIds] = useState({});

  if (rooms.length < 2) {
    return (
      <Sheet title={t('pair.title')} onClose={onClose}>
        <EmptyState
          icon="add-circle-outline"
          title={t('failure.tooFewRooms.title')}
          message={t('failure.tooFewRooms.message')}
        />
      </Sheet>
    );
  }

  const pair = resolvePair(rooms, chosenIds);
  const isPaired = SIDES.every((side) => pair[side].channel === side);

  function swapSides() {
    setChosenIds({ left: pair.right.id, right: pair.left.id });
    if (isPaired) runCommand('pairStereo', pair.right.id, pair.left.id);
  }

  function chooseRoom(side, roomId) {
    const ids = { left: pair.left.id, right: pair.right.id, [side]: roomId };
    if (ids.left === ids.right) swapSides();
    else setChosenIds(ids);
  }

  const separatePair = () => SIDES.forEach((side) => runCommand('updateRoom', pair[side].id, { channel: 'stereo' }));
  const footer = isPaired ? (
    <>
      <Button label={t('common:done')} onPress={onClose} />
      <Button variant="ghost" label={t('pair.separate')} onPress={separatePair} />
    </>
  ) : (
    <Button label={t('pair.create')} onPress={() => runCommand('pairStereo', pair.left.id, pair.right.id)} />
  );

  return (
    <Sheet title={t('pair.title')} description={t('pair.description')} footer={footer} onClose={onClose}>
      {isPaired && <Banner tone="good" icon="checkmark-circle" title={t('pair.active')} />}
      <Card style={styles.stage}>
        <SideTile side="left" room={pair.left} />
        <IconButton icon="swap-horizontal" label={t('pair.swap')} isFilled onPress={swapSides} />
        <SideTile side="right" room={pair.right} />
      </Card>
      {rooms.length > 2 &&
        SIDES.map((side) => (
          <SidePicker
            key={side}
            side={side}
            rooms={rooms}
            value={pair[side].id}
            onChange={(roomId) => chooseRoom(side, roomId)}
          />
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  tile: { flex: 1, alignSelf: 'stretch', alignItems: 'center', gap: SPACING.xs },
  name: { maxWidth: '100%' },
  picker: { gap: 6 },
});
