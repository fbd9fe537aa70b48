import { z } from 'zod';

import { omitKey } from '../model/collections.js';
import { createError, parseInput } from '../model/errors.js';
import { MAX_GROUP_COUNT } from '../model/limits.js';
import { generateId } from '../model/randomId.js';
import { nameSchema } from '../model/schemas.js';
import { updateStore } from '../stores/updateStore.js';
import { requireSource } from './guards.js';

export function createGroupCommands(context, { sharing }) {
  const { ports, stores } = context;

  const getGroups = () => stores.saved.getState().groups;
  const storeGroup = (group) => updateStore(stores.saved, { groups: { ...getGroups(), [group.id]: group } });

  function requireGroup(id) {
    const group = getGroups()[parseInput(z.uuid(), id, 'id')];
    if (!group) throw createError('invalidInput', `id: No group has the id ${id}`);
    return group;
  }

  /** Saving under a name that is in use updates that group. */
  function saveGroup(unparsedName) {
    const name = parseInput(nameSchema, unparsedName, 'name');
    requireSource(context);
    const { speakerIds, rooms } = stores.session.getState().source;
    if (speakerIds.length === 0) throw createError('invalidInput', 'A group needs at least one speaker.');
    const groups = Object.values(getGroups());
    const existingGroup = groups.find((group) => group.name.toLowerCase() === name.toLowerCase());
    if (!existingGroup && groups.length >= MAX_GROUP_COUNT) {
      throw createError('limitReached', `A device keeps at most ${MAX_GROUP_COUNT} groups.`);
    }
    const id = existingGroup?.id ?? generateId(ports.cipher);
    const speakers = speakerIds.map((deviceId) => {
      const { volume, channel } = rooms[deviceId];
      return { deviceId, volume, channel };
    });
    storeGroup({ id, name, speakers });
    return id;
  }

  function startGroup(id) {
    const entries = requireGroup(id).speakers.map(({ deviceId, ...config }) => [deviceId, { ...config, muted: false }]);
    const configsById = Object.fromEntries(entries);
    return sharing.start({ speakerIds: Object.keys(configsById), configsById });
  }

  return {
    saveGroup,
    startGroup,
    renameGroup: (id, name) => storeGroup({ ...requireGroup(id), name: parseInput(nameSchema, name, 'name') }),
    deleteGroup: (id) => updateStore(stores.saved, { groups: omitKey(getGroups(), requireGroup(id).id) }),
  };
}
