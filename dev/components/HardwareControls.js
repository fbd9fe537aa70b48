import { Icon, Text, Touchable } from '@roomchoir/mobile/src/components/ui';
import { useStyles } from '@roomchoir/mobile/src/contexts/ThemeContext.js';
import { RADIUS, SPACING } from '@roomchoir/mobile/src/theme.js';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

export const CONTROL_WIDTH = 84;

const SWITCHES = [
  { field: 'isWifiOn', icon: 'wifi', label: 'Wi-Fi' },
  { field: 'isNetworkBusy', icon: 'pulse', label: 'Busy network' },
  { field: 'isBluetoothConnected', icon: 'bluetooth', label: 'Bluetooth speaker' },
  { field: 'isInCall', icon: 'call', label: 'Phone call' },
  { field: 'isAppOpen', icon: 'apps', label: 'App in front' },
];

function ControlButton({ icon, label, isOn, ...touchableProps }) {
  const styles = useStyles(createStyles);
  const tone = isOn ? 'onButton' : 'neutral';
  return (
    <Touchable aria-label={label} aria-checked={isOn} style={[styles.button, isOn && styles.on]} {...touchableProps}>
      <Icon name={isOn ? icon : `${icon}-outline`} size={20} tone={tone} />
      <Text variant="captionStrong" tone={tone} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

function FieldSwitch({ store, field, ...buttonProps }) {
  const isOn = useStore(store, (state) => state[field]);
  return (
    <ControlButton role="switch" isOn={isOn} onPress={() => store.setState({ [field]: !isOn })} {...buttonProps} />
  );
}

/** The switches and keys of a phone, outside the app: a column beside it, or a grid. */
export function HardwareControls({ hardware: { store, platform, tapTile, pressVolumeKey }, isColumn }) {
  const styles = useStyles(createStyles);
  const isTileActive = useStore(store, (state) => state.tile.isActive);

  return (
    <View style={isColumn ? styles.column : styles.grid}>
      {SWITCHES.map((switchProps) => (
        <FieldSwitch key={switchProps.field} store={store} {...switchProps} />
      ))}
      {platform === 'android' && (
        <>
          <FieldSwitch store={store} field="isCaptureBlocked" icon="lock-closed" label="App blocks capture" />
          <ControlButton role="switch" icon="grid" label="Quick-settings tile" isOn={isTileActive} onPress={tapTile} />
        </>
      )}
      <ControlButton icon="volume-high" label="Volume up" onPress={() => pressVolumeKey(1)} />
      <ControlButton icon="volume-low" label="Volume down" onPress={() => pressVolumeKey(-1)} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    column: { width: CONTROL_WIDTH, gap: 6 },
    grid: { display: 'grid', gridTemplateColumns: 'repeat(3, 1fr)', gap: SPACING.sm },
    button: {
      height: 68,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 2,
      borderRadius: RADIUS.tile,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    on: { backgroundColor: colors.selected },
    label: { fontSize: 11, lineHeight: 13 },
  });
