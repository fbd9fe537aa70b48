import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../contexts/DeviceContext';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { GroupsSheet } from '../extras/GroupsSheet';
import { MeasureDelaySheet } from '../extras/MeasureDelaySheet';
import { SleepTimerSheet } from '../extras/SleepTimerSheet';
import { StereoPairSheet } from '../extras/StereoPairSheet';
import { TuneRoomsSheet } from '../extras/TuneRoomsSheet';
import { OutputRow } from '../home/OutputRow';
import { MeasureDelayRow, SleepTimerRow } from '../home/SessionRows';
import { Card, Row, Section, Sheet } from '../ui';

const SHEETS = {
  tune: TuneRoomsSheet,
  groups: GroupsSheet,
  stereoPair: StereoPairSheet,
  sleepTimer: SleepTimerSheet,
  measure: MeasureDelaySheet,
};

/** The source's extras. The chosen sheet replaces the menu. */
export function SessionMenu({ onClose }) {
  const { t } = useTranslation('home');
  const { canRecord } = useDevice().capabilities;
  const sleepEndsAt = useDeviceStore('session', ({ source }) => source?.sleepEndsAt);
  const [sheetName, setSheetName] = useState(null);

  const ChosenSheet = SHEETS[sheetName];
  if (ChosenSheet) return <ChosenSheet roomId={null} onClose={onClose} />;

  const renderRow = (name, icon) => (
    <Row
      icon={icon}
      label={t(`menu.${name}.label`)}
      description={t(`menu.${name}.description`)}
      onPress={() => setSheetName(name)}
    />
  );

  return (
    <Sheet title={t('menu.title')} onClose={onClose}>
      <Card isList>
        {canRecord && renderRow('tune', 'sparkles-outline')}
        {renderRow('groups', 'albums-outline')}
        {renderRow('stereoPair', 'swap-horizontal')}
        <SleepTimerRow sleepEndsAt={sleepEndsAt} onPress={() => setSheetName('sleepTimer')} />
      </Card>
      <Section title={t('common:thisDevice')}>
        <Card isList>
          <OutputRow />
          <MeasureDelayRow onPress={() => setSheetName('measure')} />
        </Card>
      </Section>
    </Sheet>
  );
}
