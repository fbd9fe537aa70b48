import { useEffect } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';

/** While `isActive`, the screen reader starts at `titleRef` and Android's back button calls `onDismiss`. */
export function useModalBehavior({ isActive, titleRef, onDismiss }) {
  useEffect(() => {
    if (!isActive) return undefined;
    // The keyboard belongs to a field of the layer that was active until now.
    Keyboard.dismiss();
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    return () => Keyboard.dismiss();
  }, [isActive, titleRef]);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss?.();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onDismiss]);
}
