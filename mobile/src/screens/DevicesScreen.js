import { useTranslation } from 'react-i18next';

import { GroupsSection } from '../components/devices/GroupsSection';
import { OutputsSection } from '../components/devices/OutputsSection';
import { RememberedDevicesSection } from '../components/devices/RememberedDevicesSection';
import { TrustedHostsSection } from '../components/devices/TrustedHostsSection';
import { Card, EmptyState, Screen } from '../components/ui';
import { useDevice } from '../contexts/DeviceContext';
import { useDeviceStore } from '../hooks/useDeviceStore';

function selectIsEmpty({ devices, trustedHosts, routeProfiles, groups }) {
  return [devices, trustedHosts, routeProfiles, groups].every((records) => Object.keys(records).length === 0);
}

export function DevicesScreen({ navigation }) {
  const { t } = useTranslation('devices');
  const { canCapture } = useDevice().capabilities;
  const isEmpty = useDeviceStore('saved', selectIsEmpty);

  return (
    <Screen title={t('common:tabs.devices')}>
      {isEmpty ? (
        <Card>
          <EmptyState
            icon="phone-portrait-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            tips={[t('empty.devices'), t('empty.hosts'), t('empty.outputs'), t('empty.groups')]}
            action={{ label: t('empty.action'), icon: 'search', onPress: () => navigation.navigate('Home') }}
          />
        </Card>
      ) : (
        <>
          <RememberedDevicesSection />
          <TrustedHostsSection />
          <OutputsSection />
          {canCapture && <GroupsSection />}
        </>
      )}
    </Screen>
  );
}
