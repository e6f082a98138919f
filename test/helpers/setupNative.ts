import {
  NativeModules,
  Platform,
  ReactNativeVersion,
  UIManager,
} from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
);

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  // Animated props never update in Jest, so an open drawer would stay hidden.
  useAnimatedProps: () => undefined,
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// ble-plx reads this object on import; installBlePlxStub() fills it.
NativeModules.BlePlx = {};

// The preset reports version 1000.0.0, for which the drawer uses a deprecated API.
Platform.constants.reactNativeVersion = ReactNativeVersion;

// The preset has no configuration for the Android picker, whose focus() reads it.
UIManager.getViewManagerConfig.mockReturnValue({});
