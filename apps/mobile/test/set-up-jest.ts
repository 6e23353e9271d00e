import '@shopify/flash-list/jestSetup';
import 'expo-router/testing-library';
import { Dimensions } from 'react-native';

// The preset's display has the size of a tablet, where the stack has panes.
Dimensions.set({
  window: Dimensions.get('window'),
  screen: { ...Dimensions.get('screen'), width: 390, height: 844 },
});

// Expo Router's testing library replaces Reanimated with a mock that lacks hooks which the app uses.
jest.dontMock('react-native-reanimated');

// The UI thread runs worklets in order. The library's mock starts a timer for each, and fake timers can reorder those.
const pendingWorkletCalls = [];
jest.requireMock('react-native-worklets').scheduleOnUI = (worklet, ...parameters) => {
  pendingWorkletCalls.push(() => worklet(...parameters));
  setTimeout(() => pendingWorkletCalls.splice(0).forEach((call) => call()), 0);
};

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The real sheet positions itself from layout events, which the test renderer does not emit.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// React's scheduler reads this clock. The preset's mock reads real time, which makes the time slices of a
// render depend on the machine's speed, and it retains a record of every call.
performance.now = () => Date.now();

// sonner-native passes the dependency lists that Reanimated needs in a browser, and ignores on a phone.
const IGNORED_WARNING = '[Reanimated] Dependencies should only be used on the web';
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith(IGNORED_WARNING)) logWarning(message, ...details);
};
