import { ExpoKeepAwakeTag } from 'expo-keep-awake';

import { getNativeModuleMock } from '../../test/native-modules.ts';
import { keepAwake } from './keep-awake.ts';

const nativeModule = getNativeModuleMock('ExpoKeepAwake');

test('activate acquires the wake lock of the default tag', async () => {
  await keepAwake.activate();

  expect(nativeModule.activate).toHaveBeenLastCalledWith(ExpoKeepAwakeTag);
});

test('deactivate releases the wake lock of the same tag', async () => {
  await keepAwake.deactivate();

  expect(nativeModule.deactivate).toHaveBeenLastCalledWith(ExpoKeepAwakeTag);
});
