import { LIMITS } from '@setlist/protocol';

import { readPastedText } from './read-pasted-text.ts';

const SONG_URL = 'https://chords.example/rain-road';

test.each([
  SONG_URL,
  ` ${SONG_URL}\r\n`,
  `Rain Road - The Lanterns\n\n${SONG_URL}`,
  `Learn this one for Friday: ${SONG_URL}.`,
])('reads %j as a link', (text) => {
  expect(readPastedText(text)).toEqual({ kind: 'link', url: SONG_URL });
});

test.each([
  `G D Em\n${SONG_URL}`,
  `Walking down\nThe quiet road\nUnder the rain\n${SONG_URL}`,
  'javascript:alert(1)',
])('reads %j as a song', (text) => {
  expect(readPastedText(text).kind).toBe('song');
});

test('text over the body limit is a failure', () => {
  expect(readPastedText('a'.repeat(LIMITS.songBodyLength + 1))).toMatchObject({
    kind: 'failure',
    error: { code: 'bodyTooLong' },
  });
});
