import { Animated } from 'react-native';

import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';

/** A view that eases to `scale`. `transformName` is scale or scaleY. */
export function ScaledView({ transformName, scale, durationMs, style }) {
  const animatedScale = useAnimatedNumber(scale, { durationMs });
  return <Animated.View style={[style, { transform: [{ [transformName]: animatedScale }] }]} />;
}
