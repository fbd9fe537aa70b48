import { isDeepStrictEqual } from 'node:util';

function getShellStatus({ identity, settings, session, saved }) {
  const { role, source, speaker } = session.getState();
  return {
    name: identity.getState().name,
    language: settings.getState().language,
    role,
    hostName: speaker?.hostName ?? null,
    speakerCount: source?.speakerIds.length ?? 0,
    lastSpeakerIds: saved.getState().lastSpeakerIds,
  };
}

/** Serves the Mac shell, which has forked this process, over the IPC channel. */
export function attachShell({ device, windowHost, quitApp, onError }) {
  const { stores, commands } = device;
  let sentStatus = null;

  function sendStatus() {
    const status = getShellStatus(stores);
    if (!process.connected || isDeepStrictEqual(status, sentStatus)) return;
    sentStatus = status;
    process.send({ type: 'status', status }, (error) => error && onError(error));
  }

  process.on('disconnect', quitApp);
  process.on('message', ({ type, name, args = [] }) => {
    if (type === 'openWindow') windowHost.openWindow();
    if (type === 'command') commands[name](...args).catch(onError);
  });
  [stores.identity, stores.settings, stores.session, stores.saved].forEach((store) => store.subscribe(sendStatus));
  sendStatus();
}
