import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRunCommand } from '../../hooks/useRunCommand';
import { SPACING } from '../../theme';
import { IconButton } from '../ui';

// A speaker cannot tell a paused player from a silent passage, so Play and Pause are separate buttons.
const BUTTONS = [
  { command: 'previous', icon: 'play-skip-back', isMain: false },
  { command: 'play', icon: 'play', isMain: true },
  { command: 'pause', icon: 'pause', isMain: true },
  { command: 'next', icon: 'play-skip-forward', isMain: false },
];

export function RemoteButtons() {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  return (
    <View style={styles.buttons}>
      {BUTTONS.map(({ command, icon, isMain }) => (
        <IconButton
          key={command}
          icon={icon}
          label={t(`speaker.remote.${command}`)}
          tone={isMain ? 'brand' : 'neutral'}
          isFilled={isMain}
          onPress={() => runCommand('sendRemoteCommand', command)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  button: { width: 56, height: 56 },
});
