import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

export const HEALTH_TONES = { green: 'good', amber: 'warning', red: 'bad', unknown: 'neutral' };

/** Each health has its own shape as well as its own colour. */
export function HealthDot({ health, size = 12 }) {
  const { colors } = useTheme();
  return (
    <Svg testID={`health-${health}`} width={size} height={size} viewBox="0 0 12 12">
      {health === 'green' && <Circle cx={6} cy={6} r={5} fill={colors.good} />}
      {health === 'amber' && (
        <Path d="M6 2l4.5 8h-9z" fill={colors.warning} stroke={colors.warning} strokeWidth={2} strokeLinejoin="round" />
      )}
      {health === 'red' && <Rect x={1} y={1} width={10} height={10} rx={2} fill={colors.bad} />}
      {health === 'unknown' && <Circle cx={6} cy={6} r={4.25} fill="none" stroke={colors.outline} strokeWidth={1.5} />}
    </Svg>
  );
}
