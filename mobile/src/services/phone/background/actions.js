import { waitUntil } from '../ports/timers.js';

/** Long enough to unlock the phone. After that, a tap must not start sharing when the app is next opened. */
const FOREGROUND_TIMEOUT_MS = 30_000;

/** Returns `runAction(id)` for taps on the tile and the notifications. An id is a name and its arguments, with colons. */
export function createActionRunner({
  device: { stores, commands },
  ports: { clock, network },
  phoneStore,
  nativeBackground,
}) {
  const handlers = {
    async share() {
      // The system's consent dialog needs an Activity, which the tap is opening.
      const isInForeground = await waitUntil(clock, () => phoneStore.getState().isInForeground, FOREGROUND_TIMEOUT_MS);
      if (!isInForeground) return;
      await network.refresh();
      // Without Wi-Fi the app stays open, on the banner that says so.
      if (!stores.network.getState().isConnected) return;
      if (stores.session.getState().role === 'source') return;
      const speakerIds = stores.saved.getState().lastSpeakerIds;
      const result = await commands.startSharing({ speakerIds });
      if (result === 'started' && speakerIds.length > 0) await nativeBackground.moveToBackground();
    },
    stop: () => (stores.session.getState().role === 'source' ? commands.stopSharing() : commands.stopPlaying()),
    stopReady: () => commands.updatePreferences({ keepReady: false }),
    remote: (command) => commands.sendRemoteCommand(command),
    async consent(answer, hostId) {
      // A tap can arrive after another host's request has replaced the one that was shown.
      if (stores.prompts.getState().consent?.hostId === hostId) await commands.answerConsent(answer);
    },
    async yield(answer) {
      if (stores.prompts.getState().yieldRequest) await commands.answerYieldRequest(answer === 'accept');
    },
  };

  return async function runAction(actionId) {
    const [name, ...args] = actionId.split(':');
    await handlers[name](...args);
  };
}
