import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }));

// With reduced motion, sheets open and close within one render.
AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

configure({ asyncUtilTimeout: 10_000 });
