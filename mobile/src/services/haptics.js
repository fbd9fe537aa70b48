import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const IMPACT_STYLES = { light: ImpactFeedbackStyle.Light, heavy: ImpactFeedbackStyle.Heavy };

export function playHaptic(strength) {
  impactAsync(IMPACT_STYLES[strength]).catch((error) => console.warn('Haptic feedback failed.', error));
}
