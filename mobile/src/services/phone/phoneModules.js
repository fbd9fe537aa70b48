import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Audio from 'expo-audio';
import * as Battery from 'expo-battery';
import Constants from 'expo-constants';
import * as Crypto from 'expo-crypto';
import * as Device from 'expo-device';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import udp from 'react-native-udp';
import Zeroconf from 'react-native-zeroconf';

import { nativeModules } from '../../../modules/roomchoir';

/** Everything with native code behind it that `startPhone` uses. */
export const phoneModules = {
  info: {
    platform: Platform.OS,
    appVersion: Constants.expoConfig.version,
    modelName: Device.modelName ?? Constants.deviceName,
    systemLanguage: getLocales()[0].languageTag,
  },
  native: nativeModules,
  udp,
  Zeroconf,
  Network,
  Crypto,
  AsyncStorage,
  SecureStore,
  Audio,
  Battery,
  AppState,
  Linking,
};
