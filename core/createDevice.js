import { createBackupCommands } from './backup/index.js';
import { createCalibration } from './calibration/index.js';
import { createCueCommands } from './commands/cueCommands.js';
import { createDeviceCommands } from './commands/deviceCommands.js';
import { createGroupCommands } from './commands/groupCommands.js';
import { createRoomCommands } from './commands/roomCommands.js';
import { createSettingsCommands } from './commands/settingsCommands.js';
import { createSharingCommands } from './commands/sharingCommands.js';
import { createContext } from './createContext.js';
import { createError } from './model/errors.js';
import { createOutputManager } from './output/outputManager.js';
import { createAddressBook } from './peers/addressBook.js';
import { createIdentity, loadIdentity } from './peers/identity.js';
import { createPeerList } from './peers/peerList.js';
import { createPeerTable } from './peers/peerTable.js';
import { createPresence } from './peers/presence.js';
import { routeDatagram } from './protocol/datagramRouter.js';
import { createLinks } from './protocol/links.js';
import { createRouteProfiles } from './saved/routeProfiles.js';
import { createSavedDevices } from './saved/savedDevices.js';
import { createTrust } from './saved/trust.js';
import { createRoomMessages } from './session/roomMessages.js';
import { createSessionStats } from './session/sessionStats.js';
import { createSharing } from './session/source/sharing.js';
import { createConsent } from './session/speaker/consent.js';
import { startPersistence } from './storage/persistence.js';
import { updateStore } from './stores/updateStore.js';

function mirrorStatePort(port, store) {
  const copyState = () => updateStore(store, port.getState());
  copyState();
  return port.subscribe(copyState);
}

function addServices(context, keyPair) {
  context.identity = createIdentity(context, keyPair);
  context.trust = createTrust(context);
  context.savedDevices = createSavedDevices(context);
  context.routeProfiles = createRouteProfiles(context);
  context.peerTable = createPeerTable(context, () => context.peerList.publish());
  context.addressBook = createAddressBook(context);
  context.peerList = createPeerList(context);
  context.presence = createPresence(context);
  context.links = createLinks(context);
  context.output = createOutputManager(context);
  context.sessionStats = createSessionStats(context);
  context.messages = createRoomMessages(context);
}

/** Creates one Roomchoir device on `ports` (docs/ports.md). docs/device-api.md describes the result. */
export async function createDevice(ports) {
  const context = createContext(ports);
  const { stores, sessions } = context;
  let isRunning = false;
  let closing = null;

  const { id, keyPair, wasDamaged: wasKeyDamaged } = await loadIdentity(ports);
  const persistence = await startPersistence(context);
  const { port } = await ports.socket.open((bytes, endpoint, receiveTimeUs) => {
    if (isRunning) routeDatagram(context, bytes, endpoint, receiveTimeUs);
  });
  updateStore(stores.identity, { id, port });
  if (wasKeyDamaged || persistence.wasDamaged) context.postNotice('storageDamaged');
  const unsubscribers = ['network', 'system']
    .filter((name) => ports[name])
    .map((name) => mirrorStatePort(ports[name], stores[name]));

  addServices(context, keyPair);
  const sharing = createSharing(context);
  const consent = createConsent(context, { isSharing: sharing.isActive });
  const calibration = createCalibration(context);
  const handlers = {
    ...createSharingCommands(context, { sharing, consent }),
    ...createRoomCommands(context),
    ...createCueCommands(context),
    ...createGroupCommands(context, { sharing }),
    ...createDeviceCommands(context),
    ...createSettingsCommands(context),
    ...createBackupCommands(context),
    ...calibration.commands,
  };

  async function runCommand(name, args) {
    // A store listener may call a command; the change that notified it must be complete first.
    await Promise.resolve();
    if (!isRunning) throw createError('unsupported', `Command ${name} was called after close().`);
    return (await handlers[name](...args)) ?? null;
  }

  function endSession(options) {
    sessions.speaker?.end('left');
    return sharing.stop(options);
  }

  async function shutDown() {
    await Promise.resolve();
    isRunning = false;
    calibration.close();
    const sessionEnded = endSession({ shouldPausePlayer: false });
    for (const service of [context.links, context.presence, context.output, context.scheduler]) service.close();
    for (const unsubscribe of unsubscribers) unsubscribe();
    try {
      await Promise.all([persistence.flush(), sessionEnded]);
    } finally {
      await ports.socket.close();
    }
  }

  // A clone that takes a new key is no longer the device that its session partners agreed to.
  stores.identity.subscribe((state, previous) => state.id !== previous.id && endSession({ shouldPausePlayer: true }));
  isRunning = true;
  context.presence.start();

  return {
    capabilities: context.capabilities,
    stores,
    commands: Object.fromEntries(Object.keys(handlers).map((name) => [name, (...args) => runCommand(name, args)])),
    close: () => (closing ??= shutDown()),
  };
}
