import { CONSENT_TIMEOUT_MS, YIELD_TIMEOUT_MS } from '@roomchoir/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCountdownSeconds } from '../../hooks/useCountdownSeconds';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { SPACING } from '../../theme';
import { Dialog, ProgressBar, Text } from '../ui';

function Countdown({ expiresAt, timeoutMs, formatLabel }) {
  const remainingSeconds = useCountdownSeconds(expiresAt);
  const label = formatLabel(remainingSeconds);

  return (
    <View style={styles.countdown}>
      <ProgressBar label={label} progress={(remainingSeconds * 1000) / timeoutMs} />
      <Text aria-hidden variant="caption" tone="secondary" isCentered isTabular>
        {label}
      </Text>
    </View>
  );
}

function ConsentDialog({ hostName, expiresAt }) {
  const { t } = useTranslation('app');
  const runCommand = useRunCommand();
  const actions = [
    { label: t('consent.allow'), onPress: () => runCommand('answerConsent', 'allow') },
    { label: t('consent.always'), variant: 'secondary', onPress: () => runCommand('answerConsent', 'always') },
    { label: t('consent.decline'), variant: 'ghost', onPress: () => runCommand('answerConsent', 'decline') },
  ];

  return (
    <Dialog
      isUrgent
      icon="musical-notes"
      title={t('consent.title', { name: hostName })}
      message={t('consent.message')}
      actions={actions}
    >
      <Countdown
        expiresAt={expiresAt}
        timeoutMs={CONSENT_TIMEOUT_MS}
        formatLabel={(seconds) => t('consent.countdown', { seconds })}
      />
    </Dialog>
  );
}

function TakeoverDialog({ sourceName, isWaiting }) {
  const { t } = useTranslation('app');
  const runCommand = useRunCommand();
  const cancelTakeover = () => runCommand('answerTakeover', false);
  const actions = [
    { label: t('takeover.confirm'), isLoading: isWaiting, onPress: () => runCommand('answerTakeover', true) },
    { label: t('common:cancel'), variant: 'ghost', onPress: cancelTakeover },
  ];

  return (
    <Dialog
      isUrgent
      icon="swap-horizontal"
      tone="accent"
      title={t('takeover.title', { name: sourceName })}
      message={isWaiting ? t('takeover.waiting', { name: sourceName }) : t('takeover.message')}
      actions={actions}
      onClose={cancelTakeover}
    />
  );
}

function YieldRequestDialog({ peerName, expiresAt }) {
  const { t } = useTranslation('app');
  const runCommand = useRunCommand();
  const actions = [
    { label: t('yield.keep'), onPress: () => runCommand('answerYieldRequest', false) },
    { label: t('yield.handOver'), variant: 'secondary', onPress: () => runCommand('answerYieldRequest', true) },
  ];

  return (
    <Dialog
      isUrgent
      icon="swap-horizontal"
      tone="accent"
      title={t('yield.title', { name: peerName })}
      message={t('yield.message')}
      actions={actions}
    >
      <Countdown
        expiresAt={expiresAt}
        timeoutMs={YIELD_TIMEOUT_MS}
        formatLabel={(seconds) => t('yield.countdown', { seconds })}
      />
    </Dialog>
  );
}

/** The questions that the device raises, above any tab or sheet. */
export function Prompts() {
  const { consent, takeover, yieldRequest } = useDeviceStore('prompts');
  return (
    <>
      {takeover && <TakeoverDialog {...takeover} />}
      {yieldRequest && <YieldRequestDialog {...yieldRequest} />}
      {consent && <ConsentDialog key={consent.hostId} {...consent} />}
    </>
  );
}

const styles = StyleSheet.create({ countdown: { gap: SPACING.sm } });
