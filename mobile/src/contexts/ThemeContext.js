import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from '../theme';

const THEMES = {
  dark: { colors: PALETTES.dark, isDark: true, styleCache: new WeakMap() },
  light: { colors: PALETTES.light, isDark: false, styleCache: new WeakMap() },
};

const ThemeContext = createContext(THEMES.dark);

/** `preference` is the theme setting: system, light or dark. */
export function ThemeProvider({ preference, children }) {
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return <ThemeContext value={THEMES[preference] ?? systemTheme}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);

function getCachedStyles({ colors, styleCache }, createStyles) {
  if (!styleCache.has(createStyles)) styleCache.set(createStyles, createStyles(colors));
  return styleCache.get(createStyles);
}

/** Calls `createStyles(colors)` once for each theme, however many components use it. */
export const useStyles = (createStyles) => getCachedStyles(useTheme(), createStyles);
