import { useTranslation } from 'react-i18next';

import { useDevice } from '../../contexts/DeviceContext';
import { Card, Columns } from '../ui';
import { KeepReadyCard } from './KeepReadyCard';
import { OutputRow } from './OutputRow';
import { PeerSection } from './PeerSection';
import { QuickStartCard } from './QuickStartCard';
import { StartCard } from './StartCard';

export function IdleView() {
  const { t } = useTranslation('home');
  const { canCapture, canStayReady, canSelectOutput } = useDevice().capabilities;

  return (
    <Columns
      leading={
        <>
          <StartCard />
          {canCapture && <QuickStartCard />}
        </>
      }
    >
      <PeerSection title={t('peer.nearbyTitle')} />
      {canStayReady && <KeepReadyCard />}
      {canSelectOutput && (
        <Card isList>
          <OutputRow />
        </Card>
      )}
    </Columns>
  );
}
