import { useDeviceStore } from './useDeviceStore';
import { useOpenSettingsAction } from './useOpenSettingsAction';
import { useRunCommand } from './useRunCommand';

/**
 * Returns `{ label, onPress }` that leads to a system permission: its prompt, or Settings once it is blocked.
 * Returns undefined when it is granted, or the platform has no such permission.
 */
export function usePermissionAction(permissionName, requestLabel) {
  const runCommand = useRunCommand();
  const status = useDeviceStore('system', (system) => system[permissionName]);
  const openSettingsAction = useOpenSettingsAction();

  if (status === undefined || status === 'granted') return undefined;
  if (status === 'blocked' && openSettingsAction) return openSettingsAction;
  return { label: requestLabel, onPress: () => runCommand('requestSystemPermission', permissionName) };
}
