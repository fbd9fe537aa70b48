import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { formatMs, formatRouteName, formatSignedMs } from '../../lib/format';
import { getRouteIcon } from '../../lib/icons';
import { MeasureDelaySheet } from '../extras/MeasureDelaySheet';
import { Banner, ConfirmDialog, Section } from '../ui';
import { EditOutputSheet } from './EditOutputSheet';
import { SavedList } from './SavedList';
import { SavedRow } from './SavedRow';

/** A built-in or wired delay depends on the hardware that measured it. */
function shouldMeasureAgain(profile, selfId) {
  return profile.kind !== 'bluetooth' && profile.measuredLatencyMs !== null && profile.measuredBy !== selfId;
}

function OutputRow({ profile }) {
  const { t } = useTranslation('devices');
  const runCommand = useRunCommand();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const name = formatRouteName(t, profile);
  const delayText =
    profile.measuredLatencyMs === null
      ? t('outputs.notMeasured')
      : t('outputs.delay', { delay: formatMs(t, profile.measuredLatencyMs) });
  const offsetText = t('outputs.offset', { offset: formatSignedMs(t, profile.manualOffsetMs) });
  const lines = [delayText, offsetText];
  // Shown with the sign of the offset, where plus is earlier.
  if (profile.tunedDelayUs) lines.push(t('outputs.tuned', { offset: formatSignedMs(t, -profile.tunedDelayUs / 1000) }));

  return (
    <>
      <SavedRow
        icon={getRouteIcon(profile.kind)}
        tone="accent"
        name={name}
        description={lines.join('\n')}
        actions={[
          { label: t('outputs.edit'), icon: 'create-outline', onPress: () => setOpenDialog('edit') },
          { label: t('common:delete'), icon: 'trash-outline', onPress: () => setOpenDialog('delete') },
        ]}
      />
      {openDialog === 'edit' && <EditOutputSheet profile={profile} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={t('deleteTitle', { name })}
          message={t('outputs.deleteMessage')}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={() => runCommand('deleteRouteProfile', profile.routeKey)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

function RestoredDelayBanner({ profile, onMeasure }) {
  const { t } = useTranslation('devices');
  const isCurrentRoute = useDeviceStore('output', ({ route }) => route.key === profile.routeKey);
  const name = formatRouteName(t, profile);

  return (
    <Banner
      tone="brand"
      icon="speedometer-outline"
      title={t('outputs.restoredTitle', { name })}
      message={isCurrentRoute ? t('outputs.restoredMessage') : t('outputs.restoredInactiveMessage')}
      action={isCurrentRoute ? { label: t('outputs.measureAgain'), onPress: onMeasure } : undefined}
    />
  );
}

export function OutputsSection() {
  const { t } = useTranslation('devices');
  const profiles = useDeviceStore('saved', (saved) => Object.values(saved.routeProfiles));
  const selfId = useDeviceStore('identity', (identity) => identity.id);
  const [isMeasuring, setIsMeasuring] = useState(false);

  return (
    <Section title={t('outputs.title')} description={t('outputs.description')}>
      <SavedList
        items={profiles}
        getName={(profile) => formatRouteName(t, profile)}
        renderRow={(profile) => <OutputRow key={profile.routeKey} profile={profile} />}
        emptyMessage={t('outputs.empty')}
      />
      {profiles
        .filter((profile) => shouldMeasureAgain(profile, selfId))
        .map((profile) => (
          <RestoredDelayBanner key={profile.routeKey} profile={profile} onMeasure={() => setIsMeasuring(true)} />
        ))}
      {isMeasuring && <MeasureDelaySheet onClose={() => setIsMeasuring(false)} />}
    </Section>
  );
}
