import App from '@roomchoir/mobile/App.js';
import { Text, Touchable } from '@roomchoir/mobile/src/components/ui';
import { useStyles } from '@roomchoir/mobile/src/contexts/ThemeContext.js';
import { SPACING } from '@roomchoir/mobile/src/theme.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { DevMenu } from '../components/DevMenu.js';
import { DevProviders } from '../components/DevProviders.js';
import { PhoneScreen } from '../components/PhoneScreen.js';

function DevButton({ house, phone }) {
  const styles = useStyles(createStyles);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <Touchable aria-label="Dev tools" onPress={() => setIsMenuOpen(true)} style={styles.button}>
        <Text variant="captionStrong" tone="onButton" style={styles.label}>
          DEV
        </Text>
      </Touchable>
      {isMenuOpen && <DevMenu house={house} phone={phone} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

/** The app, full screen. The other phones of `house` have no screen. */
export function PhonePage({ house, phone }) {
  const theme = useStore(phone.device.stores.settings, (settings) => settings.theme);

  return (
    <DevProviders theme={theme}>
      <PhoneScreen hardware={phone.hardware}>
        <App device={phone.device} account={phone.account} />
      </PhoneScreen>
      <DevButton house={house} phone={phone} />
    </DevProviders>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // It is as wide as the screens' margin, so that no control scrolls under it.
    button: {
      position: 'absolute',
      top: '45%',
      left: 0,
      width: SPACING.lg,
      minWidth: 0,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderTopRightRadius: SPACING.sm,
      borderBottomRightRadius: SPACING.sm,
      backgroundColor: colors.selected,
    },
    label: { fontSize: 10, lineHeight: 14, letterSpacing: 1, writingMode: 'vertical-rl' },
  });
