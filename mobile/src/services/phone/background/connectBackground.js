import { reportError } from '../reportError.js';
import { watchStores } from '../watchStores.js';
import { createActionRunner } from './actions.js';
import { createAlerts, createStatusNotification, createTile } from './notifications.js';

/** Starting on boot is staying ready from the boot on, so the first switch implies the second. */
function linkBootAndReady({ stores, commands }) {
  const enableReady = () => commands.updatePreferences({ keepReady: true }).catch(reportError('enable keepReady'));
  const disableBoot = () => commands.updateSettings({ startOnBoot: false }).catch(reportError('disable startOnBoot'));
  const isInconsistent = () => stores.settings.getState().startOnBoot && !stores.preferences.getState().keepReady;
  return [
    stores.settings.subscribe((settings, previousSettings) => {
      if (!previousSettings.startOnBoot && isInconsistent()) enableReady();
    }),
    stores.preferences.subscribe((preferences, previousPreferences) => {
      if (previousPreferences.keepReady && isInconsistent()) disableBoot();
    }),
  ];
}

/** Sharing can be resumed from the moment the system ends the capture until the device takes a role again. */
function trackResumability({ stores }, phoneStore) {
  return [
    stores.notices.subscribe(({ latest }) => {
      if (latest?.code === 'captureEnded') phoneStore.setState({ canResume: true });
    }),
    stores.session.subscribe(({ role }, previousSession) => {
      if (role !== 'idle' && role !== previousSession.role) phoneStore.setState({ canResume: false });
    }),
  ];
}

/**
 * Connects a device to Android's foreground service, notifications, quick-settings tile and boot registration.
 * `translate` is i18next's `t`. Returns a function that disconnects it.
 */
export function connectBackground({ device, ports, phoneStore, nativeBackground, translate }) {
  const { identity, settings, preferences, network, system, session, output, prompts } = device.stores;
  const deviceStores = { identity, settings, preferences, network, system, session, output, prompts };
  const stores = { ...deviceStores, phone: phoneStore, trim: ports.trimStore };
  const t = (key, params) => translate(key, { ...params, lng: settings.getState().language });
  const runAction = createActionRunner({ device, ports, phoneStore, nativeBackground });

  function runPendingActions() {
    for (const actionId of nativeBackground.takeActions()) runAction(actionId).catch(reportError(`run ${actionId}`));
  }

  const watchAlert = (tag) =>
    watchStores(
      stores,
      (state) => createAlerts(state, t)[tag],
      (alert) => (alert ? nativeBackground.showAlert(tag, alert) : nativeBackground.cancelAlert(tag)),
    );

  const unsubscribers = [
    ...linkBootAndReady(device),
    ...trackResumability(device, phoneStore),
    watchStores(
      { settings },
      () => [t('system:channel.status'), t('system:channel.alerts')],
      ([statusName, alertsName]) => nativeBackground.setChannelNames(statusName, alertsName),
    ),
    watchStores(
      stores,
      (state) => {
        const notification = createStatusNotification(state, t);
        // Android refuses a start from the background and hides a notification without permission, so a change of
        // either repeats the request.
        const conditions = [state.phone.isInForeground, state.system.notifications];
        return notification && { notification, isPlaying: state.session.role !== 'idle', conditions };
      },
      (service) =>
        service
          ? nativeBackground.startService(service.notification, service.isPlaying)
          : nativeBackground.stopService(),
    ),
    ...['consent', 'yield', 'resume', 'mute'].map(watchAlert),
    watchStores(
      { session, settings },
      (state) => createTile(state, t),
      ({ isActive, subtitle }) => nativeBackground.setTile(isActive, subtitle),
    ),
    watchStores(
      { settings },
      (state) => state.settings.startOnBoot,
      (isEnabled) => nativeBackground.setStartOnBoot(isEnabled),
    ),
  ];
  const subscription = nativeBackground.addListener('onAction', runPendingActions);
  runPendingActions();

  return () => {
    subscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
