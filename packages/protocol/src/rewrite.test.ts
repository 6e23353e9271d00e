import { getRewriteInterval, resolveItemKey, resolveShift, type Sheet } from './index.ts';

const sheetInG: Sheet = { body: 'G C D Em', originalKey: 'G', writtenCapoFret: 0 };

test.each([
  ['chords and key moved up', { body: 'A D E F#m', originalKey: 'A' }, 2],
  ['chords and key moved down', { body: 'F Bb C Dm', originalKey: 'F' }, -2],
  ['the same shapes under a capo', { originalKey: 'Bb', writtenCapoFret: 3 }, 3],
  ['other shapes under a capo, in the same key', { body: 'E A B C#m', writtenCapoFret: 3 }, 0],
  ['a corrected key name', { originalKey: 'D' }, 0],
  ['chords and key moved by different intervals', { body: 'A D E F#m', originalKey: 'C' }, 0],
  ['a removed key', { body: 'A D E F#m', originalKey: null }, 0],
])('the rewrite interval of %s', (_, edited, expected) => {
  expect(getRewriteInterval(sheetInG, { ...sheetInG, ...edited })).toBe(expected);
});

test.each([
  ['keeps its shift when the song was not rewritten since', 9, 2, 2, 9],
  ['needs no shift after a rewrite in that key', 2, 0, 2, 0],
  ['is reached by the shortest shift after a rewrite in another key', -3, 0, 5, 4],
])('a chosen key %s', (_, shift, chosenRewriteSemitones, rewriteSemitones, expected) => {
  expect(resolveShift(shift, chosenRewriteSemitones, rewriteSemitones)).toBe(expected);
});

test('with no chosen key, a song is played as rewritten', () => {
  expect(resolveShift(0, 0, 2)).toBe(0);
});

describe('an item with no chosen key, of a G song that was rewritten in A on 10 June and in C on 20 June,', () => {
  const item = { id: 'item', kind: 'song', songId: 'song', keyOverride: 0, note: null } as const;
  const song = {
    rewriteSemitones: 5,
    rewrites: [
      { semitones: 2, rewrittenAt: Date.parse('2030-06-10T23:00Z') },
      { semitones: 3, rewrittenAt: Date.parse('2030-06-20T12:00Z') },
    ],
  };

  test.each([
    ['in G before both rewrites', '2030-06-09', -5],
    ['in A on the day of the first', '2030-06-10', -3],
    ['in C after both', '2030-06-21', 0],
    ['in C with no date', null, 0],
  ])('is %s', (_, date, expected) => {
    expect(resolveItemKey(item, song, date).keyOverride).toBe(expected);
  });

  test('is in A if it was set to the original key between the rewrites, after its date', () => {
    const editedItem = { ...item, isKeyManual: true, rewriteSemitones: 2 };

    expect(resolveItemKey(editedItem, song, '2030-06-09').keyOverride).toBe(-3);
  });
});
