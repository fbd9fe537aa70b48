import { StyleSheet, Text as NativeText } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { getTextColor, TYPOGRAPHY } from '../../theme';

/** WCAG 1.4.4 asks for 200 %. Headlines start large, and scale less, as they do in the systems' own apps. */
export const MAX_FONT_SCALE = 2;
const MAX_HEADLINE_SCALES = { display: 1.3, title: 1.5 };

export function Text({ variant = 'body', tone = 'primary', isCentered, isTabular, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_HEADLINE_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: getTextColor(colors, tone) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
