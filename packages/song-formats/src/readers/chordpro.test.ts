import { SHEET_IN_G, importFile, importFirstSong } from '../../test/fixtures.ts';

function importChordPro(header: string, body = SHEET_IN_G) {
  return importFirstSong('song.cho', `${header}\n${body}`);
}

test('metadata directives become fields and leave the body', () => {
  const song = importChordPro(
    '{title: Rain Road}\n{artist: The Ferrymen}\n{key: G}\n{tempo: 77.5}\n{time: 6/8}\n{duration: 03:20}\n{tag: Folk}\n{tag: Slow}',
  );

  expect(song).toEqual({
    title: 'Rain Road',
    artistName: 'The Ferrymen',
    originalKey: 'G',
    isKeySuggested: false,
    writtenCapoFret: 0,
    bpm: 78,
    timeSignature: '6/8',
    durationSeconds: 200,
    tags: ['Folk', 'Slow'],
    body: SHEET_IN_G,
  });
});

test.each([
  '{t:Rain Road}\n{st:The Ferrymen}',
  '{title Rain Road}\n{artist : The Ferrymen}',
  '{meta: title Rain Road}\n{meta: artist The Ferrymen}',
  '{t:Rain Road}{st:The Ferrymen}',
])('%j gives the title and the artist', (header) => {
  expect(importChordPro(header)).toMatchObject({
    title: 'Rain Road',
    artistName: 'The Ferrymen',
    body: SHEET_IN_G,
  });
});

test('a subtitle stays in the body when there is an artist', () => {
  expect(importChordPro('{subtitle: Live}\n{artist: The Ferrymen}')).toMatchObject({
    artistName: 'The Ferrymen',
    body: `{subtitle: Live}\n${SHEET_IN_G}`,
  });
});

test('a metadata directive without a value is removed', () => {
  expect(importChordPro('{tempo: }').body).toBe(SHEET_IN_G);
});

test.each([
  ['the key of the shapes', '{key: G}\n{capo: 2}'],
  ['the sounding key, by mistake', '{key: A}\n{capo: 2}'],
  ['the key of the shapes beside an outdated sounding key', '{key: G}\n{capo: 2}\n{x_sounding_key: C}'],
])('G shapes with capo 2 sound in A when {key} is %s', (_, header) => {
  expect(importChordPro(header)).toMatchObject({ originalKey: 'A', writtenCapoFret: 2 });
});

test('key changes stay in the body, also one back to the first key', () => {
  const body = '[G]One more mile\n{key: A}\n[A]One more hill\n{key: G}\n[G]Home';

  expect(importChordPro('{key: G}', body)).toMatchObject({ originalKey: 'G', body });
});

test('a key change is not the key of a song that declares none', () => {
  const body = `${SHEET_IN_G}\n{key: A}\n[A]One more hill`;

  expect(importChordPro('{title: Rain Road}', body)).toMatchObject({ isKeySuggested: true, body });
});

test('{new_song} and {ns} separate songs', () => {
  const { songs } = importFile(
    'book.cho',
    '# Songbook\n{ns}\n{t: One}\n[G]Rain\n{NEW_SONG}\n{t: Two}\n[C]Road\n{ns}\n',
  );

  expect(songs).toMatchObject([
    { title: 'One', body: '[G]Rain' },
    { title: 'Two', body: '[C]Road' },
  ]);
});

test('a second title after chords starts a song, as in files that were concatenated', () => {
  const { songs } = importFile(
    'book.cho',
    '{title: One}\n{key: G}\n[G]Rain\n\n{title: Two}\n{key: C}\n[C]Road',
  );

  expect(songs).toMatchObject([
    { title: 'One', originalKey: 'G' },
    { title: 'Two', originalKey: 'C' },
  ]);
});

test('a song that is too long fails alone, with its title', () => {
  const result = importFile('book.cho', `{t: Long}\n${'[G]Rain\n'.repeat(7000)}{ns}\n{t: Short}\n[C]Road`);

  expect(result).toMatchObject({
    songs: [{ title: 'Short' }],
    failures: [{ code: 'bodyTooLong', songTitle: 'Long' }],
  });
});
