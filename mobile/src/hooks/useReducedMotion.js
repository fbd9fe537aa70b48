import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Returns true while the system asks for reduced motion. */
export const useReducedMotion = create((setIsReduced) => {
  AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
  return false;
});
