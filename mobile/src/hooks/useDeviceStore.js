import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDevice } from '../contexts/DeviceContext';

const selectAll = (state) => state;

/** Subscribes to one of the device's stores, and renders only when the selection changes by shallow comparison. */
export function useDeviceStore(storeName, selector = selectAll) {
  return useStore(useDevice().stores[storeName], useShallow(selector));
}
