import * as fc from 'fast-check';

import { LIMITS, mergeNotes, mergeSheets, mergeTags, type Sheet } from '../index.ts';

describe('mergeNotes', () => {
  test.each([
    ['edits of separate lines', 'a\nb\nc', 'A\nb\nc', 'a\nb\nC', 'A\nb\nC'],
    ['edits of adjacent lines, in their order', 'a\nb', 'a\nB', 'A\nb', 'A\nB'],
    ['both versions of one line', 'Capo 2', 'Capo 3', 'Capo 2, slow', 'Capo 3\nCapo 2, slow'],
    ['two first notes', '', 'Slow', 'Capo 2', 'Slow\nCapo 2'],
    ['two appended lines', 'a', 'a\nb', 'a\nc', 'a\nb\nc'],
    ['an identical edit once', 'a', 'a\nb', 'a\nb', 'a\nb'],
    ['a line added to a note that the other edit cleared', 'a', '', 'a\nb', 'b'],
    ['only the last of two consecutive edits of a merged line', 'b', 'a\nb', 'bb', 'a\nbb'],
  ])('keeps %s', (_, base, earlier, later, expected) => {
    expect(mergeNotes({ base, earlier, later })).toBe(expected);
  });

  test('never drops a line that either edit added', () => {
    const lines = fc.array(fc.constantFrom(...'abcdefgh'), { maxLength: 8 });

    fc.assert(
      fc.property(lines, lines, lines, (base, earlier, later) => {
        const merged = mergeNotes({
          base: base.join('\n'),
          earlier: earlier.join('\n'),
          later: later.join('\n'),
        });

        const addedLines = [...earlier, ...later].filter((line) => !base.includes(line));
        expect(merged.split('\n')).toEqual(expect.arrayContaining(addedLines));
      }),
      { seed: 1, numRuns: 2_000 },
    );
  });

  test('keeps both edits of a note with too many lines to compare', () => {
    const base = '\n'.repeat(1_500);

    expect(mergeNotes({ base, earlier: `a${base}`, later: `${base}b` })).toBe(`a${base}b`);
  });
});

describe('mergeTags', () => {
  test('keeps both additions and applies a removal', () => {
    const versions = { base: ['folk', 'slow'], earlier: ['folk', 'live'], later: ['folk', 'slow', 'duo'] };

    expect(mergeTags(versions)).toEqual(['folk', 'live', 'duo']);
  });

  test('keeps one of two tags that differ only in case and accents', () => {
    expect(mergeTags({ base: [], earlier: ['Forró'], later: ['forro'] })).toEqual(['Forró']);
  });
});

describe('mergeSheets', () => {
  const base: Sheet = { body: 'G C\nRain road\n\nD Em\nSlow river', originalKey: 'G', writtenCapoFret: 0 };
  const replaceText = (text: string, replacement: string) => ({ body: base.body.replace(text, replacement) });
  const mergeEdits = (earlier: Partial<Sheet>, later: Partial<Sheet>) =>
    mergeSheets({ base, earlier: { ...base, ...earlier }, later: { ...base, ...later } });
  const transposedBody = 'A D\nRain road\n\nE F#m\nSlow river';

  test("combines one edit's lyrics with the other's key", () => {
    const lyrics = replaceText('Rain', 'Dust');

    expect(mergeEdits(lyrics, { originalKey: 'Em' })).toEqual({ ...base, ...lyrics, originalKey: 'Em' });
  });

  test('combines edits of separate verses', () => {
    expect(mergeEdits(replaceText('Rain', 'Dust'), replaceText('Slow', 'Deep'))?.body).toBe(
      'G C\nDust road\n\nD Em\nDeep river',
    );
  });

  test('takes the key and the capo from the same edit', () => {
    expect(mergeEdits({ originalKey: 'A', writtenCapoFret: 2 }, { originalKey: 'Em' })).toEqual({
      ...base,
      originalKey: 'Em',
    });
  });

  test('applies a transposition when the other version is the base', () => {
    expect(mergeEdits({ body: transposedBody }, {})?.body).toBe(transposedBody);
  });

  test.each([
    ['edits of one line', replaceText('Rain', 'Dust'), replaceText('road', 'lane')],
    ['edits of a lyric and of the chords above it', replaceText('Rain', 'Dust'), replaceText('G C', 'G  C')],
    ['a transposition and a verse in the old key', { body: transposedBody }, { body: `${base.body}\nG C` }],
    ['a transposition and a key for the old chords', { body: transposedBody }, { originalKey: 'Em' }],
    [
      'new chords with their key, and another key',
      { body: 'Bbm Ebm Fm', originalKey: 'Bbm' },
      { originalKey: 'Em' },
    ],
    [
      'edits that exceed the length limit together',
      replaceText('Rain', 'a'.repeat(LIMITS.songBodyLength / 2)),
      replaceText('Slow', 'b'.repeat(LIMITS.songBodyLength / 2)),
    ],
  ])('does not merge %s', (_, first, second) => {
    expect([mergeEdits(first, second), mergeEdits(second, first)]).toEqual([undefined, undefined]);
  });
});
