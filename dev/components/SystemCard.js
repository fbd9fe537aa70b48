import { Button, Card, Row } from '@roomchoir/mobile/src/components/ui';
import { SPACING } from '@roomchoir/mobile/src/theme.js';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { isMediaMuted, MAX_VOLUME_STEP } from '../house/room.js';

function Notification({ notification: { title, text, actions }, onAction }) {
  return (
    <View role="group" aria-label={`Notification: ${title}`}>
      <Row icon="notifications-outline" label={title} description={text} />
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.id} label={action.label} variant="ghost" isCompact onPress={() => onAction(action)} />
        ))}
      </View>
    </View>
  );
}

/** What the phone's system shows: the app's notifications, the recording indicator, the route and the volume. */
export function SystemCard({ hardware: { store, bluetoothSpeaker, tapAction, revokeCapture } }) {
  const state = useStore(store);

  return (
    <Card isList>
      {Object.entries(state.notificationsByTag).map(([tag, notification]) => (
        <Notification key={tag} notification={notification} onAction={tapAction} />
      ))}
      {state.isCapturing && (
        <Row
          icon="radio-outline"
          tone="neutral"
          label="Capturing sound"
          trailing={<Button label="Revoke" variant="ghost" isCompact onPress={revokeCapture} />}
        />
      )}
      {state.isBluetoothConnected && (
        <Row
          icon="bluetooth-outline"
          tone="neutral"
          label={bluetoothSpeaker.label}
          description={`Adds ${bluetoothSpeaker.delayMs} ms that the system does not report`}
        />
      )}
      <Row
        icon="volume-medium-outline"
        tone="neutral"
        label="Media volume"
        value={isMediaMuted(state) ? 'Muted' : `${state.volumeStep} of ${MAX_VOLUME_STEP}`}
        description={state.areVolumeKeysHeld ? 'The volume keys go to Roomchoir' : ''}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', paddingHorizontal: SPACING.sm },
});
