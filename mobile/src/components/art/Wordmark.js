import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import mark from '../../../assets/mark.json';
import { useTheme } from '../../contexts/ThemeContext';
import { SPACING } from '../../theme';
import { Text } from '../ui';

export function Wordmark({ style }) {
  const { t } = useTranslation('app');
  const { colors } = useTheme();
  return (
    <View style={[styles.wordmark, style]}>
      <Svg aria-hidden width={28} height={28} viewBox={`0 0 ${mark.size} ${mark.size}`}>
        <G fill="none" strokeWidth={mark.strokeWidth} strokeLinecap="round" strokeLinejoin="round">
          <Path d={mark.outline} stroke={colors.brand} />
          <Path d={mark.accent} stroke={colors.accent} />
        </G>
      </Svg>
      <Text variant="title" maxFontSizeMultiplier={1}>
        {t('name')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ wordmark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm } });
