import { ENGLISH_LABELS, buildSong } from '../../test/fixtures.ts';
import { formatSetlistAsText } from '../index.ts';

test('a setlist is a numbered list with its keys, headings and notes', () => {
  const items = [
    {
      kind: 'song',
      song: buildSong({ originalKey: 'A', writtenCapoFret: 2 }),
      keyOverride: 1,
      note: 'Slowly',
    },
    { kind: 'heading', title: 'Encore' },
    {
      kind: 'song',
      song: buildSong({ title: 'Paper Boats', originalKey: null }),
      keyOverride: 0,
      note: null,
    },
  ] as const;

  const text = formatSetlistAsText(
    { name: 'Friday', subtitle: '6 March', notes: 'Doors at 7', items },
    ENGLISH_LABELS,
  );

  expect(text.split('\n')).toEqual([
    '*Friday*',
    '6 March',
    '',
    '1. Rain Road — *Bb*',
    '    _Capo 2 · Slowly_',
    '',
    '*Encore*',
    '2. Paper Boats',
    '',
    'Doors at 7',
  ]);
});
