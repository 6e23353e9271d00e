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

test.each([
  ["a break's length", { kind: 'heading', title: 'Break', durationSeconds: 900 }, '*Break · 15 min*'],
  [
    'the shift of a song without a key',
    { kind: 'song', song: buildSong({ originalKey: null }), keyOverride: 2, note: null },
    '1. Rain Road — *+2*',
  ],
  [
    'the tuning of a guitar that is tuned down',
    { kind: 'song', song: buildSong({ originalKey: 'F', writtenCapoFret: -2 }), keyOverride: 0, note: null },
    '_Tuning 1 step down_',
  ],
] as const)('a setlist states %s', (_, item, expectedText) => {
  expect(formatSetlistAsText({ name: 'Friday', notes: null, items: [item] }, ENGLISH_LABELS)).toContain(
    expectedText,
  );
});
