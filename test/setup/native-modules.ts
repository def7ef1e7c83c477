import 'react-native-gesture-handler/jestSetup';
import '@/config/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { hideToast } from '@/stores/toast-store';

setUpTests();

jest.mock('@/global.css', () => ({}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The real sheet never finishes closing without layout events, which Jest does not send.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  useBottomSheetInternal: () => null,
}));

// On Android the real picker requires its native modules at import.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

// Jest resolves its CommonJS build, in which Babel misses the worklets. Metro resolves its source.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => 'Swipeable');

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

// The first render of a test file also loads React Native's lazily required modules.
configure({ asyncUtilTimeout: 15_000 });

// Garbage collection timers would keep Jest running after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// Queries notify their components from a timer, which can fire between two steps of a test.
notifyManager.setBatchNotifyFunction((notifyObservers) => act(notifyObservers));

// These set state from their own timers after mounting, which no test can wrap in `act`.
const TIMER_DRIVEN_COMPONENTS = ['BottomTabBar', 'BottomTabView', 'VirtualizedList'];
const logError = console.error;
console.error = (message, ...args) => {
  if (!(
    String(message).includes('not wrapped in act') && TIMER_DRIVEN_COMPONENTS.includes(args[0])
  )) {
    logError(message, ...args);
  }
};

beforeEach(async () => {
  onlineManager.setOnline(true);
  hideToast();
  await AsyncStorage.clear();
});
