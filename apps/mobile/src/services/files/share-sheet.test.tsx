import { shareAsync } from 'expo-sharing';

import { shareSheet } from './share-sheet.ts';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** The characters that RFC 2396, and so Java's `URI.create`, allows in a path. */
const VALID_FILE_URI_PATTERN = /^file:\/\/([\w\-.!~*'():@&=+$,;/]|%[0-9A-F]{2})+$/;

test.each(['Wave [Ao Vivo].txt', 'Canção {2} ^ `100%` | #1.txt'])(
  'the file %s is shared by a valid URI that keeps its name',
  async (fileName) => {
    await shareSheet.shareFile({ fileName, mimeType: 'text/plain', content: 'G D' });

    const [uri] = jest.mocked(shareAsync).mock.lastCall!;
    expect(uri).toMatch(VALID_FILE_URI_PATTERN);
    expect(decodeURIComponent(uri).split('/').slice(-2)).toEqual(['exports', fileName]);
  },
);
