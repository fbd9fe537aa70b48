import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LICENSES from '../../../assets/licenses.json';
import { Card, Row, Sheet, Text } from '../ui';

export function LicensesSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const [selectedPackage, setSelectedPackage] = useState(null);

  return (
    <>
      <Sheet title={t('licenses.title')} description={t('licenses.description')} onClose={onClose}>
        <Card isList>
          {LICENSES.packages.map((entry) => (
            <Row key={entry.name} label={entry.name} value={entry.license} onPress={() => setSelectedPackage(entry)} />
          ))}
        </Card>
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
