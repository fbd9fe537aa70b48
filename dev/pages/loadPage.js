import App from '@roomchoir/mobile/App.js';

import { resumeOnGesture } from '../audio/audioContext.js';
import { createDevAccount } from '../firebase/createDevAccount.js';
import { createHouse } from '../house/createHouse.js';
import { allowEveryRequest } from '../house/neighbours.js';
import { HOUSE_MODELS, NEIGHBOUR_MODELS, OWN_PHONE_MODEL } from '../house/phoneModels.js';
import { HousePage } from './HousePage.js';
import { PhonePage } from './PhonePage.js';

const DEFAULT_NEIGHBOUR_COUNT = 2;

/** `window.house` is how the frames, the browser tests and a developer's console reach the phones. */
async function startHouse(query, models) {
  const house = await createHouse(query.get('house') ?? crypto.randomUUID(), models);
  const { emulators } = await (await fetch('/dev/config.json')).json();
  for (const phone of Object.values(house.phones)) {
    phone.account = createDevAccount({ device: phone.device, storage: phone.storage, phoneId: phone.id, emulators });
  }
  window.house = house;
  return house;
}

async function loadPhonePage(query) {
  const neighbourModels = NEIGHBOUR_MODELS.slice(0, Number(query.get('neighbours') ?? DEFAULT_NEIGHBOUR_COUNT));
  const house = await startHouse(query, [OWN_PHONE_MODEL, ...neighbourModels]);
  for (const { id } of neighbourModels) allowEveryRequest(house.phones[id]);
  return <PhonePage house={house} phone={house.phones[OWN_PHONE_MODEL.id]} />;
}

/** A frame gives the app a window of a phone's size. Its device runs in the house page, as it would in the service. */
function loadFrame(query) {
  const { context, phones } = window.parent.house;
  const { device, account } = phones[query.get('phone')];
  resumeOnGesture(context, window);
  return <App device={device} account={account} />;
}

/** Returns the root element for `url`. */
export async function loadPage({ pathname, searchParams }) {
  if (pathname === '/house') return <HousePage house={await startHouse(searchParams, HOUSE_MODELS)} />;
  if (pathname === '/frame') return loadFrame(searchParams);
  return loadPhonePage(searchParams);
}
