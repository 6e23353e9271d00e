import '@shopify/flash-list/jestSetup';
import 'expo-router/testing-library';

// Expo Router's testing library replaces Reanimated with a mock that lacks hooks which the app uses.
jest.dontMock('react-native-reanimated');

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The real sheet positions itself from layout events, which the test renderer does not emit.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
