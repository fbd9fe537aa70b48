import { useRef, useState } from 'react';
import { Animated } from 'react-native';

import { HAS_NATIVE_DRIVER, TRANSITION_MS } from './useAnimatedNumber';

/** About the height of a sheet's header. */
const DISMISS_DISTANCE = 80;

/** Returns the downward `dragOffset` of a sheet, and the responder props for the view that drags it. */
export function useDragToDismiss(onDismiss) {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const startYRef = useRef(0);
  const getDistance = (event) => Math.max(0, event.nativeEvent.pageY - startYRef.current);

  function resetOffset() {
    Animated.timing(dragOffset, { toValue: 0, duration: TRANSITION_MS, useNativeDriver: HAS_NATIVE_DRIVER }).start();
  }

  const dragHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      startYRef.current = event.nativeEvent.pageY;
    },
    onResponderMove: (event) => dragOffset.setValue(getDistance(event)),
    onResponderRelease(event) {
      resetOffset();
      if (getDistance(event) > DISMISS_DISTANCE) onDismiss();
    },
    onResponderTerminate: resetOffset,
  };

  return { dragOffset, dragHandlers };
}
