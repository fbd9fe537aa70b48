import { createEventModule } from '../eventModule.js';

const SERVICE_TAG = 'service';

export function createBackgroundModule({ store, events, system }) {
  const { addListener, emit } = createEventModule();
  const pendingActionIds = [];

  events.on('action', (actionId) => {
    pendingActionIds.push(actionId);
    emit('onAction');
  });

  async function showNotification(tag, notification) {
    store.setState(({ notificationsByTag }) => ({
      notificationsByTag: { ...notificationsByTag, [tag]: notification },
    }));
  }

  async function cancelNotification(tag) {
    const { [tag]: cancelled, ...notificationsByTag } = store.getState().notificationsByTag;
    store.setState({ notificationsByTag });
  }

  async function requestBatteryExemption() {
    // The system shows this dialog in an Activity of its own.
    store.setState({ isAppOpen: false });
    await system.requestPermission('battery');
    store.setState({ isAppOpen: true });
  }

  return {
    addListener,
    takeActions: () => pendingActionIds.splice(0),
    areNotificationsEnabled: () => system.getPermission('notifications').granted,
    setChannelNames: async (statusName, alertsName) => store.setState({ channelNames: [statusName, alertsName] }),
    async startService(notification, isPlaying) {
      await showNotification(SERVICE_TAG, { ...notification, isPlaying });
    },
    stopService: () => cancelNotification(SERVICE_TAG),
    showAlert: showNotification,
    cancelAlert: cancelNotification,
    setTile: async (isActive, subtitle) => store.setState({ tile: { isActive, subtitle } }),
    setStartOnBoot: async (isEnabled) => store.setState({ startsOnBoot: isEnabled }),
    moveToBackground: async () => store.setState({ isAppOpen: false }),
    requestNotificationPermission: () => system.requestPermission('notifications'),
    requestBatteryExemption,
  };
}
