import { Button, Card, IconButton, Row, Text } from '@roomchoir/mobile/src/components/ui';
import { SPACING } from '@roomchoir/mobile/src/theme.js';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { STEREO_TEST } from '../music/tracks.js';

function FileButton({ onPick }) {
  const inputRef = useRef(null);

  function handleChange({ target }) {
    if (target.files.length > 0) onPick(target.files[0]);
    // Picking the same file again fires no event otherwise.
    target.value = '';
  }

  return (
    <>
      <Button label="Pick a file" variant="ghost" isCompact onPress={() => inputRef.current.click()} />
      <input ref={inputRef} type="file" accept="audio/*" hidden onChange={handleChange} />
    </>
  );
}

/** The phone's music app. */
export function MusicCard({ hardware: { player, store } }) {
  const isPlaying = useStore(store, (state) => state.isMusicPlaying);
  const trackName = useStore(store, (state) => state.trackName);
  const playerError = useStore(store, (state) => state.playerError);

  const transportButtons = (
    <>
      <IconButton icon="play-skip-back" label="Previous track" onPress={player.previous} />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause music' : 'Play music'}
        tone="accent"
        isFilled
        onPress={isPlaying ? player.pause : player.play}
      />
      <IconButton icon="play-skip-forward" label="Next track" onPress={player.next} />
    </>
  );

  return (
    <Card isList>
      <Row
        icon="musical-notes-outline"
        tone="accent"
        label={trackName}
        description="Music app"
        trailing={transportButtons}
      />
      <View style={styles.sources}>
        <Button label={STEREO_TEST.name} variant="ghost" isCompact onPress={player.playStereoTest} />
        <FileButton onPick={player.playFile} />
      </View>
      {playerError && (
        <Text role="alert" variant="caption" tone="bad" style={styles.error}>
          {playerError}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', justifyContent: 'space-evenly' },
  error: { padding: SPACING.lg },
});
