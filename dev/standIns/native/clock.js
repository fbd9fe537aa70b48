import { createTicker } from '../../house/ticker.js';
import { createEventModule } from '../eventModule.js';

export function createClockModule(hardware) {
  const { addListener, emit } = createEventModule();
  const ticker = createTicker(() => emit('onTick'));

  return {
    addListener,
    getTimeUs: () => hardware.toDeviceTimeUs(performance.now() * 1000),
    startTicks: ticker.start,
    stopTicks: ticker.stop,
  };
}
