/** Converts an Expo permission response to the ports' `granted`, `denied` or `blocked`. */
export function getPermissionState({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
