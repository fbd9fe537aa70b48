import { useCallback, useSyncExternalStore } from 'react';

/** Four polls a second keep each displayed second about equally long. */
const POLL_INTERVAL_MS = 250;

/** Returns the whole seconds until `endsAt` (epoch milliseconds), or null when there is no deadline. */
export function useCountdownSeconds(endsAt) {
  const subscribe = useCallback(
    (onChange) => {
      const interval = endsAt ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [endsAt],
  );
  return useSyncExternalStore(subscribe, () => (endsAt ? Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)) : null));
}
