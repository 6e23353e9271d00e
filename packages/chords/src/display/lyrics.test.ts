import { extractLyrics } from './lyrics.ts';

test.each([
  ['chord lines', 'C      G\nThe lantern swings'],
  ['inline chords', '[C]The lan[G]tern [D] swings'],
  ['labels', '[Intro] [C] [G]\n[Verse] The lantern swings'],
  ['directives and comments', '{title: Lantern}\n# capo 2\nThe lantern swings'],
  ['tablature', 'e|--0--3--|\n\nThe lantern swings'],
  ['padding', '   The\tlan---tern    swi__ngs\r\n'],
])('extractLyrics omits %s', (_name, body) => {
  expect(extractLyrics(body)).toBe('The lantern swings');
});

test('extractLyrics keeps hyphenated words and line breaks', () => {
  expect(extractLyrics('C\nGuarda-chuva\n\nG\nNa varanda')).toBe('Guarda-chuva\nNa varanda');
});
