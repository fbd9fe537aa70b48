import { reportError } from '../reportError.js';
import { selectMediaDevice } from './routes.js';
import { sleep } from './timers.js';

/** Time for the system to choose a new media button session, or for a player to act on a key. */
const SETTLE_MS = 200;

/**
 * Shares the hardware keys between us and the player. The media session that holds the volume keys would receive
 * media keys too, so it is released while one is sent.
 */
export function createMediaKeys({ native, clock }) {
  let pendingCommandCount = 0;

  const setVolumeKeysHeld = (isHeld) => native.capture.setVolumeKeysHeld(isHeld && pendingCommandCount === 0);

  /** Android chooses the media button session anew only when a track starts or stops. A new ring is silent. */
  async function triggerSessionSelection() {
    const { ringId } = await native.output.openRing('alarm', selectMediaDevice(native.output.getDevices()).id);
    await sleep(clock, SETTLE_MS);
    native.output.closeRing(ringId);
  }

  async function sendCommand(command) {
    pendingCommandCount += 1;
    try {
      setVolumeKeysHeld(false);
      await triggerSessionSelection().catch(reportError('trigger the media session selection'));
      native.capture.sendMediaKey(command);
      await sleep(clock, SETTLE_MS);
    } catch (error) {
      reportError(`send the ${command} key`)(error);
    } finally {
      pendingCommandCount -= 1;
    }
  }

  return { setVolumeKeysHeld, sendCommand };
}
