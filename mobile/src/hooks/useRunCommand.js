import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/ui/Toast';
import { useDevice } from '../contexts/DeviceContext';
import { translateError } from '../lib/translateError';

/** Returns `runCommand(commandName, ...args)`, which resolves to `{ isOk, value }` and shows a failure as a toast. */
export function useRunCommand() {
  const { commands } = useDevice();
  const { t } = useTranslation();
  const showToast = useToast();

  return useCallback(
    async (commandName, ...args) => {
      try {
        return { isOk: true, value: await commands[commandName](...args) };
      } catch (error) {
        if (!error.code) console.error(`Command ${commandName} failed without an error code.`, error);
        showToast(translateError(t, error), { tone: 'bad' });
        return { isOk: false };
      }
    },
    [commands, showToast, t],
  );
}
