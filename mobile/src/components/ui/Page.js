import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';

/** The background of every screen. Its children stay clear of the status bar and of cut-outs at the sides. */
export function Page({ children }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.page }]}>
      <LinearGradient colors={[colors.pageGlow, colors.page]} style={styles.glow} />
      <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '36%' },
});
