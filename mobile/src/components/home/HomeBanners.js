import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';
import { useRunCommand } from '../../hooks/useRunCommand';
import { formatRouteName } from '../../lib/format';
import { getRouteIcon } from '../../lib/icons';
import { Banner } from '../ui';

function NetworkBanner({ hasSession }) {
  const { t } = useTranslation('home');
  const isConnected = useDeviceStore('network', (network) => network.isConnected);
  const isAccessRefused = useDeviceStore('system', ({ localNetwork }) => ['denied', 'blocked'].includes(localNetwork));
  const openSettingsAction = useOpenSettingsAction();

  if (!isConnected) {
    const kind = hasSession ? 'waiting' : 'connect';
    return <Banner icon="wifi" title={t(`banners.${kind}.title`)} message={t(`banners.${kind}.message`)} />;
  }
  if (!isAccessRefused) return null;
  return (
    <Banner
      icon="lock-closed"
      title={t('banners.localNetwork.title')}
      message={t('banners.localNetwork.message')}
      action={openSettingsAction}
    />
  );
}

function OutputBanner() {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const { pauseReason, route, droppedRoute } = useDeviceStore('output');
  const resumeOutput = () => runCommand('resumeOutput');

  switch (pauseReason) {
    case 'routeDropped':
      // The device clears `droppedRoute` one update before `pauseReason`.
      if (!droppedRoute) return null;
      return (
        <Banner
          icon={getRouteIcon(droppedRoute.kind)}
          title={t('banners.routeDropped.title', { name: formatRouteName(t, droppedRoute) })}
          message={t('banners.routeDropped.message')}
          action={{
            label: t(`banners.routeDropped.playOn.${route.kind}`, { name: route.label }),
            onPress: resumeOutput,
          }}
        />
      );
    case 'interrupted':
      return (
        <Banner
          icon="pause-circle"
          title={t('banners.interrupted.title')}
          message={t('banners.interrupted.message')}
          action={{ label: t('banners.interrupted.resume'), onPress: resumeOutput }}
        />
      );
    case 'outputUnavailable':
      return (
        <Banner
          tone="bad"
          icon="volume-mute"
          title={t('banners.outputUnavailable.title')}
          message={t('banners.outputUnavailable.message')}
        />
      );
    default:
      return null;
  }
}

export function HomeBanners({ role }) {
  const { t } = useTranslation('home');
  const isCaptureBlocked = useDeviceStore('session', ({ source }) => source?.state === 'captureBlocked');
  // A system whose silence has another cause has texts of its own, as an i18next context.
  const context = useDeviceStore('identity', (identity) => identity.platform);
  const hasSession = role !== 'idle';

  return (
    <>
      <NetworkBanner hasSession={hasSession} />
      {isCaptureBlocked && (
        <Banner
          icon="ban"
          title={t('banners.captureBlocked.title', { context })}
          message={t('banners.captureBlocked.message', { context })}
        />
      )}
      {hasSession && <OutputBanner />}
    </>
  );
}
