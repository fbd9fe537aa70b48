import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { Card, Icon, Row } from '../ui';

const PLAY_INDICATOR = <Icon name="play-circle" size={34} tone="brand" />;

/** One tap starts the last speakers, or a saved group. */
export function QuickStartCard() {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const isConnected = useDeviceStore('network', (network) => network.isConnected);
  const { devices, groups, lastSpeakerIds } = useDeviceStore('saved');

  const isRemembered = (id) => id in devices;
  const listNames = (ids) =>
    ids
      .filter(isRemembered)
      .map((id) => devices[id].alias ?? devices[id].name)
      .join(', ');
  const speakerIds = lastSpeakerIds.filter(isRemembered);
  const groupList = Object.values(groups);
  if (speakerIds.length === 0 && groupList.length === 0) return null;

  return (
    <Card isList>
      {speakerIds.length > 0 && (
        <Row
          icon="repeat"
          tone="accent"
          label={t('start.again')}
          description={listNames(speakerIds)}
          aria-label={t('common:namedAction', { action: t('start.again'), name: listNames(speakerIds) })}
          indicator={PLAY_INDICATOR}
          isDisabled={!isConnected}
          onPress={() => runCommand('startSharing', { speakerIds })}
        />
      )}
      {groupList.map(({ id, name, speakers }) => (
        <Row
          key={id}
          icon="albums-outline"
          label={name}
          description={listNames(speakers.map((speaker) => speaker.deviceId))}
          aria-label={t('common:namedAction', { action: t('start.group'), name })}
          indicator={PLAY_INDICATOR}
          isDisabled={!isConnected}
          onPress={() => runCommand('startGroup', id)}
        />
      ))}
    </Card>
  );
}
