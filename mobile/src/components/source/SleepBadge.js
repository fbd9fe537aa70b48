import { useSleepTimerLabel } from '../../hooks/useSleepTimerLabel';
import { Badge } from '../ui';

export function SleepBadge({ sleepEndsAt }) {
  const label = useSleepTimerLabel(sleepEndsAt);
  return label && <Badge icon="moon" tone="brand" label={label} />;
}
