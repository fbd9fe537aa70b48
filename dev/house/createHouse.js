import { startPhone } from '@roomchoir/mobile/src/services/phone/startPhone.js';

import { createAudioContext } from '../audio/audioContext.js';
import { createStandIns } from '../standIns/index.js';
import { createAcoustics } from './acoustics.js';
import { createHardware } from './hardware.js';

/** Starts a real device on stand-ins for each of `models`. Pages with the same `houseId` share a network. */
export async function createHouse(houseId, models) {
  const context = await createAudioContext();
  const acoustics = createAcoustics(context);
  const phones = {};

  for (const model of models) {
    const hardware = createHardware({ model, context, acoustics });
    const modules = createStandIns(houseId, hardware);
    const { device } = await startPhone(modules);
    phones[model.id] = { id: model.id, device, hardware, storage: modules.AsyncStorage };
  }

  return { id: houseId, context, acoustics, phones };
}
