import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useBodyTyping } from './use-body-typing.ts';

/** Returns the body after the input's `events`. */
async function typeEvents(initialBody: string, events: ({ key: string } | { text: string })[]) {
  let body = initialBody;
  const { result } = await renderHook(() =>
    useBodyTyping(
      () => body,
      (text) => (body = text),
    ),
  );
  for (const event of events) {
    if ('key' in event) result.current.handleKey(event.key);
    else result.current.handleChange(event.text);
  }
  return body;
}

const SHORTCUT_EVENTS = Platform.select({
  ios: {
    'in one change': [{ key: ' ' }, { text: 'G. ' }],
    'in two changes': [{ key: ' ' }, { text: 'G.' }, { text: 'G  ' }],
  },
  android: {
    'with the key last': [{ key: 'Backspace' }, { text: 'G' }, { text: 'G. ' }, { key: '. ' }],
    'with the key first': [{ key: 'Backspace' }, { text: 'G' }, { key: '. ' }, { text: 'G. ' }],
    'with its changes coalesced': [{ key: 'Backspace' }, { text: 'G. ' }, { key: '. ' }],
  },
})!;

test.each(Object.entries(SHORTCUT_EVENTS))(
  'the two-space shortcut %s leaves two spaces',
  async (_name, events) => {
    expect(await typeEvents('G ', events)).toBe('G  ');
  },
);

test('a period typed before a space is kept', async () => {
  expect(await typeEvents('G D', [{ key: '.' }, { text: 'G. D' }])).toBe('G. D');
});
