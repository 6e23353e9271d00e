import { parseSheet } from '@setlist/chords';

import { listChordRowSymbols } from './chord-row-symbols.ts';

test('the chords of the key come before the other chords of the song', () => {
  expect(listChordRowSymbols(parseSheet('G D/F# Em7 D/F#'), 'G', 0).join(' ')).toBe(
    'G Am Bm C D Em D/F# Em7 F#dim',
  );
});

test('with a capo the chords are those of the written key', () => {
  expect(listChordRowSymbols([], 'Bb', 3).join(' ')).toBe('G Am Bm C D Em F#dim');
});

test('a mistyped chord is not offered', () => {
  expect(listChordRowSymbols(parseSheet('G Cx9'), 'G', 0)).not.toContain('Cx9');
});
