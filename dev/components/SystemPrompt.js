import { Badge, Dialog } from '@roomchoir/mobile/src/components/ui';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

const PROMPT_PROPS = {
  capture: { icon: 'radio-outline', title: 'Start recording or casting with Roomchoir?' },
  microphone: { icon: 'mic-outline', title: 'Allow Roomchoir to record audio?' },
  location: { icon: 'location-outline', title: 'Allow Roomchoir to use this phone’s location?' },
  notifications: { icon: 'notifications-outline', title: 'Allow Roomchoir to send notifications?' },
  battery: { icon: 'battery-charging-outline', title: 'Let Roomchoir always run in the background?' },
  settings: { icon: 'settings-outline', title: 'Give Roomchoir all its permissions?' },
};

/** Shows the dialog that the phone's system would. */
export function SystemPrompt({ hardware }) {
  const prompt = useStore(hardware.store, (state) => state.prompts[0]);
  if (!prompt) return null;

  const actions = [
    { label: 'Allow', onPress: () => prompt.answer(true) },
    { label: "Don't allow", variant: 'secondary', onPress: () => prompt.answer(false) },
  ];
  return (
    <Dialog key={prompt.name} {...PROMPT_PROPS[prompt.name]} tone="neutral" isUrgent actions={actions}>
      <View style={styles.note}>
        <Badge icon="construct-outline" label="A phone’s system asks this" />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ note: { alignItems: 'center' } });
