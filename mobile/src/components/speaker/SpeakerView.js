import { useState } from 'react';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { MeasureDelaySheet } from '../extras/MeasureDelaySheet';
import { SleepTimerSheet } from '../extras/SleepTimerSheet';
import { SyncDetailsSheet } from '../extras/SyncDetailsSheet';
import { OutputRow } from '../home/OutputRow';
import { MeasureDelayRow, SleepTimerRow } from '../home/SessionRows';
import { Card, Columns } from '../ui';
import { PlaybackCard } from './PlaybackCard';

const SHEETS = { syncDetails: SyncDetailsSheet, measure: MeasureDelaySheet, sleepTimer: SleepTimerSheet };

export function SpeakerView() {
  const selfId = useDeviceStore('identity', (identity) => identity.id);
  const sleepEndsAt = useDeviceStore('session', ({ speaker }) => speaker?.sleepEndsAt);
  const [sheetName, setSheetName] = useState(null);
  const OpenSheet = SHEETS[sheetName];

  return (
    <Columns leading={<PlaybackCard onOpenSyncDetails={() => setSheetName('syncDetails')} />}>
      <Card isList>
        <OutputRow />
        <MeasureDelayRow onPress={() => setSheetName('measure')} />
        <SleepTimerRow sleepEndsAt={sleepEndsAt} onPress={() => setSheetName('sleepTimer')} />
      </Card>
      {OpenSheet && <OpenSheet roomId={selfId} onClose={() => setSheetName(null)} />}
    </Columns>
  );
}
