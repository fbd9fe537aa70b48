import { IDLE_SESSION } from '../stores/createStores.js';
import { updateStore } from '../stores/updateStore.js';

/** Removes a session that has ended from every store. */
export function publishIdle({ stores, peerList, sessionStats }) {
  updateStore(stores.session, IDLE_SESSION);
  sessionStats.reset();
  peerList.setSessionOverrides({});
}
