import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { Button, Card, EmptyState, Icon, RenameDialog, Row, Sheet, Text, useToast } from '../ui';

function GroupRow({ group, onPress }) {
  const { t } = useTranslation('extras');
  const devices = useDeviceStore('saved', (saved) => saved.devices);
  const speakerNames = group.speakers
    .map(({ deviceId }) => devices[deviceId])
    .filter(Boolean)
    .map((device) => device.alias ?? device.name);

  return (
    <Row
      icon="albums-outline"
      label={group.name}
      description={speakerNames.join(', ')}
      indicator={<Icon name="play-circle" size={32} tone="brand" />}
      aria-label={t('groups.play', { name: group.name })}
      onPress={onPress}
    />
  );
}

export function GroupsSheet({ onClose }) {
  const { t } = useTranslation('extras');
  const runCommand = useRunCommand();
  const showToast = useToast();
  const groups = useDeviceStore('saved', (saved) => Object.values(saved.groups));
  const hasSpeakers = useDeviceStore('session', (session) => session.source?.speakerIds.length > 0);
  const [isNaming, setIsNaming] = useState(false);

  async function startGroup(groupId) {
    const { isOk } = await runCommand('startGroup', groupId);
    if (isOk) onClose();
  }

  async function saveGroup(name) {
    const result = await runCommand('saveGroup', name);
    if (result.isOk) showToast(t('groups.saved', { name }), { tone: 'good' });
    return result;
  }

  const footer = (
    <>
      {!hasSpeakers && (
        <Text variant="caption" tone="secondary" isCentered>
          {t('groups.needsSpeaker')}
        </Text>
      )}
      <Button icon="add" label={t('groups.save')} isDisabled={!hasSpeakers} onPress={() => setIsNaming(true)} />
    </>
  );

  return (
    <>
      <Sheet title={t('groups.title')} footer={footer} onClose={onClose}>
        {groups.length === 0 ? (
          <EmptyState icon="albums-outline" title={t('groups.empty')} message={t('groups.emptyHint')} />
        ) : (
          <>
            <Card isList>
              {groups.map((group) => (
                <GroupRow key={group.id} group={group} onPress={() => startGroup(group.id)} />
              ))}
            </Card>
            <Text variant="caption" tone="secondary" isCentered>
              {t('groups.manageHint')}
            </Text>
          </>
        )}
      </Sheet>
      {isNaming && (
        <RenameDialog
          title={t('groups.nameTitle')}
          label={t('groups.nameLabel')}
          hint={t('groups.nameHint')}
          onSubmit={saveGroup}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
