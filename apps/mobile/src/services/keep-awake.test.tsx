import { ExpoKeepAwakeTag } from 'expo-keep-awake';
import { NativeModules } from 'react-native';

import { keepAwake } from './keep-awake.ts';

/** jest-expo's mock of the native module. */
const nativeModule = NativeModules.ExpoKeepAwake;

test('activate acquires the wake lock of the default tag', async () => {
  await keepAwake.activate();

  expect(nativeModule.activate).toHaveBeenLastCalledWith(ExpoKeepAwakeTag);
});

test('deactivate releases the wake lock of the same tag', async () => {
  await keepAwake.deactivate();

  expect(nativeModule.deactivate).toHaveBeenLastCalledWith(ExpoKeepAwakeTag);
});
