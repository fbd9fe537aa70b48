import { createContext, use } from 'react';

export const DeviceContext = createContext(null);

/** Returns `{ capabilities, stores, commands }`, as described in docs/device-api.md. */
export const useDevice = () => use(DeviceContext);
