import { ExpoKeepAwakeTag } from 'expo-keep-awake';

import { keepAwake } from './keep-awake.ts';

/** jest-expo's mock of the native module. Its own `requireNativeModule` returns a new wrapper to each caller. */
const nativeModule = jest.requireActual('expo-modules-core').requireNativeModule('ExpoKeepAwake');

test('activate acquires the wake lock of the default tag', async () => {
  await keepAwake.activate();

  expect(nativeModule.activate).toHaveBeenLastCalledWith(ExpoKeepAwakeTag);
});

test('deactivate releases the wake lock of the same tag', async () => {
  await keepAwake.deactivate();

  expect(nativeModule.deactivate).toHaveBeenLastCalledWith(ExpoKeepAwakeTag);
});
