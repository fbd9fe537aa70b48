import { omitKey, pickKeys } from '../model/collections.js';
import { VOLUME_RANGE } from '../model/limits.js';
import { roomConfigSchema } from '../model/schemas.js';
import { updateStore } from '../stores/updateStore.js';

const DEFAULT_ROOM_CONFIG = {
  volume: VOLUME_RANGE.max,
  muted: false,
  channel: 'stereo',
  bassDb: 0,
  trebleDb: 0,
  isSmallSpeaker: false,
};

export const pickRoomConfig = (record) => pickKeys(record, Object.keys(roomConfigSchema.shape));

function removeFromGroups(groups, deviceId) {
  const remainingGroups = Object.values(groups)
    .map((group) => ({ ...group, speakers: group.speakers.filter((speaker) => speaker.deviceId !== deviceId) }))
    .filter((group) => group.speakers.length > 0);
  return Object.fromEntries(remainingGroups.map((group) => [group.id, group]));
}

/** The remembered devices, and the settings that each last played with. */
export function createSavedDevices({ stores, getWallTimeMs }) {
  function storeDevice(device) {
    updateStore(stores.saved, { devices: { ...stores.saved.getState().devices, [device.id]: device } });
  }

  /** Does nothing for a device that is not remembered. */
  function update(id, changes) {
    const device = stores.saved.getState().devices[id];
    if (device) storeDevice({ ...device, ...changes });
  }

  function remember({ id, name, platform, address, port }, changes = {}) {
    const { alias = null, hasPlayed = false } = stores.saved.getState().devices[id] ?? {};
    storeDevice({ id, name, alias, platform, address, port, hasPlayed, lastSeenAt: getWallTimeMs(), ...changes });
  }

  function rememberLinkPeer(link, name) {
    remember({ ...link.peer, ...link.getEndpoint(), name }, { hasPlayed: true });
  }

  /** A peer's endpoint may have changed since it joined. */
  function refreshEndpoint(link) {
    update(link.peer.id, link.getEndpoint());
  }

  function forget(id) {
    const { devices, speakerConfigs, groups, lastSpeakerIds } = stores.saved.getState();
    updateStore(stores.saved, {
      devices: omitKey(devices, id),
      speakerConfigs: omitKey(speakerConfigs, id),
      groups: removeFromGroups(groups, id),
      lastSpeakerIds: lastSpeakerIds.filter((speakerId) => speakerId !== id),
    });
  }

  function getRoomConfig(deviceId) {
    return pickRoomConfig(stores.saved.getState().speakerConfigs[deviceId] ?? DEFAULT_ROOM_CONFIG);
  }

  function saveRoomConfig(deviceId, changes) {
    const config = { deviceId, ...getRoomConfig(deviceId), ...pickRoomConfig(changes) };
    updateStore(stores.saved, { speakerConfigs: { ...stores.saved.getState().speakerConfigs, [deviceId]: config } });
  }

  /** The two are in different storage items, and `startSharing` rejects an id whose device record did not load. */
  function pruneLastSpeakers() {
    const { devices, lastSpeakerIds } = stores.saved.getState();
    updateStore(stores.saved, { lastSpeakerIds: lastSpeakerIds.filter((id) => id in devices) });
  }

  pruneLastSpeakers();

  return { update, remember, rememberLinkPeer, refreshEndpoint, forget, getRoomConfig, saveRoomConfig };
}
