import { useDeviceStore } from './useDeviceStore';

const COMPUTER_PLATFORMS = ['linux', 'mac'];

export function useIsComputer() {
  return useDeviceStore('identity', ({ platform }) => COMPUTER_PLATFORMS.includes(platform));
}
