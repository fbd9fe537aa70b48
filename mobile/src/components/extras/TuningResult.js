import { useTranslation } from 'react-i18next';

import { formatMs } from '../../lib/format';
import { Banner } from '../ui';
import { ArrivalChart } from './ArrivalChart';

const getSpreadMs = (offsetsUs) => Math.round((Math.max(...offsetsUs) - Math.min(...offsetsUs)) / 1000);

function describeResult(t, heardRooms) {
  const beforeMs = getSpreadMs(heardRooms.map((room) => room.beforeUs));
  const afterMs = getSpreadMs(heardRooms.map((room) => room.afterUs));
  if (afterMs > 0) return t('tune.stillApart', { duration: formatMs(t, afterMs) });
  return beforeMs > 0 ? t('tune.wereApart', { duration: formatMs(t, beforeMs) }) : t('tune.wereTogether');
}

export function TuningResult({ rooms }) {
  const { t } = useTranslation('extras');
  const heardRooms = rooms.filter((room) => room.wasHeard);
  const unheardNames = rooms.filter((room) => !room.wasHeard).map((room) => room.name);

  return (
    <>
      <Banner tone="good" icon="checkmark-circle" title={t('tune.done')} message={describeResult(t, heardRooms)} />
      {unheardNames.length > 0 && (
        <Banner
          icon="volume-mute-outline"
          title={t('tune.unheard', { names: unheardNames.join(', ') })}
          message={t('tune.unheardHint')}
        />
      )}
      <ArrivalChart rooms={heardRooms} />
    </>
  );
}
