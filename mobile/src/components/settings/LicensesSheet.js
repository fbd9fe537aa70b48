import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import LICENSES from '../../../assets/licenses.json';
import { Button, Card, Row, Sheet, Text } from '../ui';

/** Rendering shares the JavaScript thread with playback, so the rows are not all mounted at once. */
const PAGE_ROW_COUNT = 25;

const PackageRow = memo(function PackageRow({ entry, onSelect }) {
  return <Row label={entry.name} description={entry.license} onPress={() => onSelect(entry)} />;
});

export function LicensesSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const [selectedPackage, setSelectedPackage] = useState(null);

  return (
    <>
      <Sheet title={t('licenses.title')} description={t('licenses.description')} onClose={onClose}>
        <Card isList>
          {LICENSES.packages.slice(0, rowCount).map((entry) => (
            <PackageRow key={entry.name} entry={entry} onSelect={setSelectedPackage} />
          ))}
        </Card>
        {rowCount < LICENSES.packages.length && (
          <Button
            variant="secondary"
            label={t('licenses.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </Sheet>
      {selectedPackage && (
        <Sheet title={selectedPackage.name} onClose={() => setSelectedPackage(null)}>
          <Text variant="caption" selectable>
            {LICENSES.texts[selectedPackage.textIndex]}
          </Text>
        </Sheet>
      )}
    </>
  );
}
