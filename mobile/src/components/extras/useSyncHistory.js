import { useEffect, useState } from 'react';

import { useDevice } from '../../contexts/DeviceContext';

/** The device records one entry a second. */
const POLL_INTERVAL_MS = 1000;

/** The room's last two minutes, kept current. `error` is set while the device cannot be asked. */
export function useSyncHistory(roomId) {
  const { commands } = useDevice();
  const [state, setState] = useState({ history: [], error: null });

  useEffect(() => {
    const loadHistory = () =>
      commands.getSyncHistory(roomId).then(
        (history) => setState({ history, error: null }),
        (error) => setState({ history: [], error }),
      );
    loadHistory();
    const interval = setInterval(loadHistory, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [commands, roomId]);

  return state;
}
