import { isChordShaped, listChordsToReport } from './chord-reports.ts';

test.each(['Cx9', 'F#m7(x5)', 'G/H', 'Bbmaj7*', 'Dsusadd'])('%s is chord-shaped', (token) => {
  expect(isChordShaped(token)).toBe(true);
});

test.each([
  'Amor',
  'Ana',
  'Bruno2',
  'Be',
  'Deus,',
  'A7QD4XNP',
  'A5551234',
  'Ana@example.com',
  'rain',
  `C${'(9)'.repeat(9)}`,
])('%s is not chord-shaped', (token) => {
  expect(isChordShaped(token)).toBe(false);
});

test('a word on a chord line is not reported', () => {
  expect(listChordsToReport('G  D  Em  C  Cx9  Bruno')).toEqual(['Cx9']);
});

test('a repeated token is reported once', () => {
  expect(listChordsToReport('[Cx9]Walking [Cx9]down')).toEqual(['Cx9']);
});

test('a token that the song already had is not reported again', () => {
  expect(listChordsToReport('[Cx9]Walking [Dx7]down', '[Cx9]Walking')).toEqual(['Dx7']);
});

test('one save reports at most five tokens', () => {
  expect(listChordsToReport('[Ax9]a [Bx9]b [Cx9]c [Dx9]d [Ex9]e [Fx9]f')).toHaveLength(5);
});
