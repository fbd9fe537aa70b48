import { VOLUME_RANGE } from '@roomchoir/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useLayout } from '../../hooks/useLayout';
import { useRunCommand } from '../../hooks/useRunCommand';
import { useSessionSummary } from '../../hooks/useSessionSummary';
import { useStopSession } from '../../hooks/useStopSession';
import { playHaptic } from '../../services/haptics';
import { SPACING } from '../../theme';
import { LevelMeter } from '../art/LevelMeter';
import { Button, Card, IconButton, Slider, SwitchRow, Text } from '../ui';
import { SessionMenu } from './SessionMenu';
import { SleepBadge } from './SleepBadge';

function Summary() {
  const { title, detail } = useSessionSummary();
  const sleepEndsAt = useDeviceStore('session', ({ source }) => source?.sleepEndsAt);
  return (
    <View style={styles.summary}>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" tone="secondary">
        {detail}
      </Text>
      <View style={styles.badges}>
        <SleepBadge sleepEndsAt={sleepEndsAt} />
      </View>
    </View>
  );
}

function MasterVolume() {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const volume = useDeviceStore('session', ({ source }) => source?.masterVolume);
  return (
    <View>
      <Text aria-hidden variant="captionStrong" tone="secondary">
        {t('source.masterVolume')}
      </Text>
      <Slider
        label={t('source.masterVolume')}
        value={volume}
        {...VOLUME_RANGE}
        onChange={(nextVolume) => runCommand('setMasterVolume', nextVolume)}
      />
    </View>
  );
}

export function SessionCard() {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const { stopLabel, stopSession } = useStopSession();
  const { isTextOnly } = useLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const playsAlong = useDeviceStore('session', ({ source }) => source?.sourcePlaysAlong);
  const canTestSync = useDeviceStore(
    'session',
    ({ source }) => source?.state !== 'starting' && !source?.isWaitingForNetwork,
  );

  function testSync() {
    playHaptic('light');
    runCommand('testSync');
  }

  return (
    <>
      <Card isList>
        <View style={styles.top}>
          <View style={styles.header}>
            <LevelMeter size={isTextOnly ? 28 : 48} />
            <Summary />
            <IconButton icon="ellipsis-horizontal" label={t('menu.title')} onPress={() => setIsMenuOpen(true)} />
          </View>
          <MasterVolume />
        </View>
        <SwitchRow
          label={t('source.playsAlong')}
          value={playsAlong}
          onValueChange={(isOn) => runCommand('updatePreferences', { sourcePlaysAlong: isOn })}
        />
        <View style={styles.actions}>
          <Button
            label={t('source.testSync')}
            icon="pulse"
            variant="secondary"
            isCompact
            isDisabled={!canTestSync}
            onPress={testSync}
            style={styles.action}
          />
          <Button
            label={stopLabel}
            icon="stop"
            variant="danger"
            isCompact
            onPress={stopSession}
            style={styles.action}
          />
        </View>
      </Card>
      {isMenuOpen && <SessionMenu onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACING.lg, paddingTop: SPACING.lg, paddingLeft: SPACING.lg, paddingRight: 6, paddingBottom: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: 2, marginLeft: SPACING.md },
  badges: { flexDirection: 'row' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
  action: { flexGrow: 1 },
});
