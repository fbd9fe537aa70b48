import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../contexts/DeviceContext';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { formatRouteName } from '../../lib/format';
import { getRouteIcon } from '../../lib/icons';
import { RadioList, Row, Sheet } from '../ui';

/** Names the output in use, and opens the choice of output where the device has one. */
export function OutputRow() {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const [isChoosing, setIsChoosing] = useState(false);
  const { canSelectOutput } = useDevice().capabilities;
  const { route, devices } = useDeviceStore('output');
  const outputDeviceId = useDeviceStore('preferences', (preferences) => preferences.outputDeviceId);
  const profile = useDeviceStore('saved', ({ routeProfiles }) => routeProfiles[route.key]);
  const selectedDevice = devices.find(({ id }) => id === outputDeviceId);

  const options = [
    { value: null, label: t('output.systemDefault'), icon: 'settings-outline' },
    ...devices.map(({ id, label, kind }) => ({ value: id, label, icon: getRouteIcon(kind) })),
  ];

  async function selectOutput(deviceId) {
    const { isOk } = await runCommand('updatePreferences', { outputDeviceId: deviceId });
    if (isOk) setIsChoosing(false);
  }

  return (
    <>
      <Row
        icon={getRouteIcon(route.kind)}
        label={t('output.title')}
        value={selectedDevice?.label ?? formatRouteName(t, profile ?? route)}
        onPress={canSelectOutput ? () => setIsChoosing(true) : undefined}
      />
      {isChoosing && (
        <Sheet title={t('output.title')} onClose={() => setIsChoosing(false)}>
          <RadioList
            label={t('output.title')}
            options={options}
            value={selectedDevice?.id ?? null}
            onChange={selectOutput}
          />
        </Sheet>
      )}
    </>
  );
}
