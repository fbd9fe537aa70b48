import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FONTS } from '../../theme';

const FONT_FILES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.heading]: Outfit_700Bold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts have loaded. If they fail, the system's fonts are used. */
export function AppRoot({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = areFontsLoaded || Boolean(fontError);

  useEffect(() => {
    if (fontError) console.error('The bundled fonts failed to load.', fontError);
    if (isReady) SplashScreen.hide();
  }, [isReady, fontError]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>{isReady && children}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
