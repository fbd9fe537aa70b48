import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useSleepTimerLabel } from '../../hooks/useSleepTimerLabel';
import { formatMs } from '../../lib/format';
import { Row } from '../ui';

export function MeasureDelayRow({ onPress }) {
  const { t } = useTranslation('home');
  const routeKey = useDeviceStore('output', ({ route }) => route.key);
  const latencyMs = useDeviceStore('saved', ({ routeProfiles }) => routeProfiles[routeKey]?.measuredLatencyMs ?? null);
  return (
    <Row
      icon="mic-outline"
      label={t('output.measure')}
      value={latencyMs === null ? undefined : formatMs(t, latencyMs)}
      onPress={onPress}
    />
  );
}

export function SleepTimerRow({ sleepEndsAt, onPress }) {
  const { t } = useTranslation('home');
  const remainingLabel = useSleepTimerLabel(sleepEndsAt);
  return <Row icon="moon-outline" label={t('sleepTimer.title')} value={remainingLabel} onPress={onPress} />;
}
