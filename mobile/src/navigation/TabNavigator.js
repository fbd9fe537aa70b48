import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NowPlayingBar } from '../components/app/NowPlayingBar';
import { useTheme } from '../contexts/ThemeContext';
import { useDeviceStore } from '../hooks/useDeviceStore';
import { useLayout } from '../hooks/useLayout';
import { DevicesScreen } from '../screens/DevicesScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

function TabScene({ route, navigation, children }) {
  const isFocused = useIsFocused();
  const hasSession = useDeviceStore('session', (session) => session.role !== 'idle');

  // A browser would otherwise keep the controls of hidden tabs in the keyboard's focus order.
  return (
    <View inert={!isFocused} style={styles.scene}>
      {children}
      {isFocused && hasSession && route.name !== 'Home' && (
        <NowPlayingBar onPress={() => navigation.navigate('Home')} />
      )}
    </View>
  );
}

export function TabNavigator() {
  const { t } = useTranslation('app');
  const { colors } = useTheme();
  const { isWide } = useLayout();

  return (
    <NavigationContainer documentTitle={{ formatter: () => t('name') }}>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} isSideBar={isWide} />}
        screenLayout={(props) => <TabScene {...props} />}
        screenOptions={{
          headerShown: false,
          // Mounting a tab on its first visit would block the thread that renders audio.
          lazy: false,
          tabBarPosition: isWide ? 'left' : 'bottom',
          sceneStyle: { backgroundColor: colors.page },
        }}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Devices" component={DevicesScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
