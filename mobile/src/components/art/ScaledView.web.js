import { View } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';

/** In a browser, Animated renders every frame in JavaScript. A CSS transition runs on the compositor. */
export function ScaledView({ transformName, scale, durationMs, style }) {
  const transition = {
    transitionProperty: 'transform',
    transitionDuration: `${useReducedMotion() ? 0 : durationMs}ms`,
    transitionTimingFunction: 'ease-out',
  };
  return <View style={[style, transition, { transform: [{ [transformName]: scale }] }]} />;
}
