import { z } from 'zod';

import { formatEndpoint, parseTypedEndpoint } from '../model/endpoint.js';
import { createError, parseInput } from '../model/errors.js';
import { deviceIdSchema, nameSchema } from '../model/schemas.js';
import { requireDevice, requireNetwork } from './guards.js';

/** The commands of the Devices tab. */
export function createDeviceCommands(context) {
  const { stores, presence, peerList, savedDevices, trust, routeProfiles, getSelfId } = context;

  const parseId = (id) => parseInput(deviceIdSchema, id, 'id');

  async function addDeviceByAddress(text) {
    const endpoint = parseTypedEndpoint(parseInput(z.string(), text, 'text'));
    if (!endpoint) throw createError('invalidInput', 'text: Expected an IPv4 address with an optional port');
    requireNetwork(context);
    const id = await presence.lookUpEndpoint(endpoint);
    if (id === null) throw createError('unreachable', `No device answers at ${formatEndpoint(endpoint)}.`);
    if (id === getSelfId()) throw createError('invalidInput', `text: ${formatEndpoint(endpoint)} is this device`);
    savedDevices.remember(requireDevice(context, id));
    return id;
  }

  function renameDevice(id, unparsedAlias) {
    const alias = parseInput(nameSchema.nullable(), unparsedAlias, 'alias');
    const device = requireDevice(context, id);
    if (device.id in stores.saved.getState().devices) savedDevices.update(device.id, { alias });
    else savedDevices.remember(device, { alias });
  }

  function forgetDevice(unparsedId) {
    const id = parseId(unparsedId);
    trust.revoke(id);
    savedDevices.forget(id);
  }

  /** A host that has not been seen yet is listed under the start of its id, until it first plays here. */
  function trustHost(unparsedId) {
    const id = parseId(unparsedId);
    if (trust.isTrusted(id)) return;
    trust.grant(id, stores.peers.getState().byId[id]?.name ?? peerList.getDisplayName(id));
  }

  return {
    addDeviceByAddress,
    renameDevice,
    forgetDevice,
    trustHost,
    revokeHost: (id) => trust.revoke(parseId(id)),
    updateRouteProfile: routeProfiles.update,
    deleteRouteProfile: routeProfiles.remove,
  };
}
