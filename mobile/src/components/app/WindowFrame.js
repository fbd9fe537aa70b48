import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

/** Tells the system the theme and language: for the status bar, a desktop window's scroll bars and screen readers. */
export function WindowFrame({ children }) {
  const { colors, isDark } = useTheme();
  const { i18n } = useTranslation();
  const scrollBarStyle = Platform.select({ web: { colorScheme: isDark ? 'dark' : 'light' } });

  return (
    <View lang={i18n.language} style={[styles.frame, { backgroundColor: colors.page }, scrollBarStyle]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
