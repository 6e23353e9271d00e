import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { hardwareKeys } from './hardware-keys.ts';

// expo-key-event has no mock. Only its native module is replaced, so its hooks and its key tables run.
const mockListeners = new Set<(event: object) => void>();
const mockCalls: string[] = [];

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    startListening: () => mockCalls.push('start'),
    stopListening: () => mockCalls.push('stop'),
    addListener(eventName: string, listener: (event: object) => void) {
      if (eventName === 'onKeyPress') mockListeners.add(listener);
      return { remove: () => mockListeners.delete(listener) };
    },
  }),
}));

/** The USB HID usages that iOS reports, and Android's `KeyEvent` codes. */
const KEY_CODES =
  Platform.OS === 'ios'
    ? {
        PageDown: 78,
        PageUp: 75,
        ArrowDown: 81,
        ArrowUp: 82,
        ArrowRight: 79,
        ArrowLeft: 80,
        Space: 44,
        Enter: 40,
      }
    : {
        PageDown: 93,
        PageUp: 92,
        ArrowDown: 20,
        ArrowUp: 19,
        ArrowRight: 22,
        ArrowLeft: 21,
        Space: 62,
        Enter: 66,
      };

async function renderListener() {
  const onKeyPress = jest.fn();
  mockCalls.length = 0;
  const { unmount } = await render(<hardwareKeys.KeyListener onKeyPress={onKeyPress} />);
  return { onKeyPress, unmount };
}

function emitKeyPress(keyCode: number, repeat = false) {
  const event = { key: String(keyCode), eventType: 'press', repeat };
  return act(async () => mockListeners.forEach((listener) => listener(event)));
}

test.each(Object.entries(KEY_CODES))('%s is reported for the code %i', async (key, keyCode) => {
  const { onKeyPress } = await renderListener();

  await emitKeyPress(keyCode);

  expect(onKeyPress.mock.calls).toEqual([[{ key, isRepeat: false }]]);
});

test("the system's repeat of a held key is marked", async () => {
  const { onKeyPress } = await renderListener();

  await emitKeyPress(KEY_CODES.PageDown, true);

  expect(onKeyPress.mock.calls).toEqual([[{ key: 'PageDown', isRepeat: true }]]);
});

test('the native listener runs from mount to unmount', async () => {
  const { unmount } = await renderListener();

  await unmount();

  expect(mockCalls).toEqual(['start', 'stop']);
});

test('an arrow key restarts the native listener on Android only', async () => {
  await renderListener();

  await emitKeyPress(KEY_CODES.ArrowDown);

  expect(mockCalls).toEqual(Platform.OS === 'android' ? ['start', 'stop', 'start'] : ['start']);
});
