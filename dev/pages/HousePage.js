import { Button, Text } from '@roomchoir/mobile/src/components/ui';
import { LayerHost } from '@roomchoir/mobile/src/components/ui/Layer.js';
import { Page } from '@roomchoir/mobile/src/components/ui/Page.js';
import { useStyles } from '@roomchoir/mobile/src/contexts/ThemeContext.js';
import { RADIUS, SPACING } from '@roomchoir/mobile/src/theme.js';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DevProviders } from '../components/DevProviders.js';
import { CONTROL_WIDTH, HardwareControls } from '../components/HardwareControls.js';
import { MusicCard } from '../components/MusicCard.js';
import { PhoneScreen } from '../components/PhoneScreen.js';
import { SoloControl } from '../components/SoloControl.js';
import { SystemCard } from '../components/SystemCard.js';

const BEZEL_WIDTH = 4;
/** Phones' screens are 320 to 412 points wide. */
const SCREEN_WIDTH_RANGE = { min: 320, max: 412 };
const SCREEN_MARGIN = 2 * BEZEL_WIDTH + SPACING.sm + CONTROL_WIDTH;
/** The height of the column of controls. */
const MIN_PHONE_HEIGHT = 660;
/** Leaves the header and the music player in view where the window is tall enough. */
const PHONE_HEIGHT_FRACTION = 0.76;
const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

function PhoneColumn({ hardware }) {
  const { id, modelName } = hardware;
  const styles = useStyles(createStyles);
  const height = Math.max(MIN_PHONE_HEIGHT, Math.round(useWindowDimensions().height * PHONE_HEIGHT_FRACTION));

  return (
    <View role="region" aria-label={modelName} testID={`phone-${id}`} style={styles.column}>
      <View style={styles.phoneRow}>
        <View style={[styles.bezel, { height }]}>
          <LayerHost>
            <PhoneScreen hardware={hardware}>
              <iframe name={id} title={modelName} src={`/frame?phone=${id}`} style={FRAME_STYLE} />
            </PhoneScreen>
          </LayerHost>
        </View>
        <HardwareControls hardware={hardware} isColumn />
      </View>
      <MusicCard hardware={hardware} />
      <SystemCard hardware={hardware} />
    </View>
  );
}

function HouseLayout({ house }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={1} variant="title">
            The dev house
          </Text>
          <Text variant="caption" tone="secondary">
            Make one phone the source, and use the others as speakers.
          </Text>
        </View>
        <View style={styles.solo}>
          <Text variant="captionStrong" tone="secondary">
            Hear
          </Text>
          <SoloControl house={house} />
        </View>
        <Button
          label="One phone"
          icon="phone-portrait-outline"
          variant="secondary"
          isCompact
          onPress={() => window.location.assign('/')}
        />
      </View>
      <View style={styles.columns}>
        {Object.values(house.phones).map(({ id, hardware }) => (
          <PhoneColumn key={id} hardware={hardware} />
        ))}
      </View>
    </ScrollView>
  );
}

export function HousePage({ house }) {
  return (
    <DevProviders theme="system">
      <Page>
        <HouseLayout house={house} />
      </Page>
    </DevProviders>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { width: '100%', maxWidth: 1600, marginHorizontal: 'auto', gap: SPACING.lg, padding: SPACING.lg },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
    titles: { flexGrow: 1, flexShrink: 1 },
    solo: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    columns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xl },
    column: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: SCREEN_WIDTH_RANGE.min + SCREEN_MARGIN,
      maxWidth: SCREEN_WIDTH_RANGE.max + SCREEN_MARGIN,
      gap: SPACING.md,
    },
    phoneRow: { flexDirection: 'row', gap: SPACING.sm },
    bezel: {
      flex: 1,
      overflow: 'hidden',
      borderWidth: BEZEL_WIDTH,
      borderColor: colors.outline,
      borderRadius: RADIUS.sheet,
    },
  });
