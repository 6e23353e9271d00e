import { SHEET_IN_G, importFirstSong, listChordSymbols } from '../../test/fixtures.ts';

test('line 1 is the title and line 2 the artist, in any letter case', () => {
  expect(importFirstSong('song.onsong', `rain road - live\nthe ferrymen\n\n${SHEET_IN_G}`)).toMatchObject({
    title: 'rain road - live',
    artistName: 'the ferrymen',
    body: SHEET_IN_G,
  });
});

test('known tags become fields and the others stay', () => {
  const header =
    'Title: Rain Road\nKey: [G]\nOriginal Key: A\nTempo: 70\nTime: 3/4\nDuration: 2:30\nKeywords: Folk, Slow';

  expect(importFirstSong('song.onsong', `${header}\n\n${SHEET_IN_G}`)).toMatchObject({
    title: 'Rain Road',
    originalKey: 'G',
    bpm: 70,
    timeSignature: '3/4',
    durationSeconds: 150,
    tags: ['Folk', 'Slow'],
    body: `Original Key: A\n\n${SHEET_IN_G}`,
  });
});

test.each([
  ['song.onsong', `Key: G\nCapo: 2\n\n${SHEET_IN_G}`],
  ['song.txt', `Key: [G]\nCapo: 2\n\n${SHEET_IN_G}`],
  ['song.txt', 'Key: G\nCapo: 2\n\nVerse 1:\n[G]Walking [C]down the [D]quiet [G]road'],
])('the capo is a view setting in %s with %j', (fileName, text) => {
  expect(importFirstSong(fileName, `Rain Road\n${text}`)).toMatchObject({
    originalKey: 'G',
    writtenCapoFret: 0,
  });
});

test('the capo is kept when the chords are shapes for it', () => {
  expect(importFirstSong('song.onsong', `Rain Road\nKey: A\nCapo: 2\n\n${SHEET_IN_G}`)).toMatchObject({
    originalKey: 'A',
    writtenCapoFret: 2,
  });
});

test('the section names of a flow are not chords', () => {
  const { body } = importFirstSong('song.onsong', 'Rain Road\nFlow: C B C\n\nChorus:\n[G]Rain');

  expect(listChordSymbols(body)).toEqual(['G']);
});
