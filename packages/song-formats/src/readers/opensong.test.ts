import { importFirstSong } from '../../test/fixtures.ts';

function importOpenSong(lyrics: string, properties = '') {
  return importFirstSong(
    'Rain Road',
    `<?xml version="1.0"?><song>${properties}<lyrics>${lyrics}</lyrics></song>`,
  );
}

test('the properties become fields, and the capo is a view setting', () => {
  const song = importOpenSong(
    '.G  C  D  G\n Rain on the road',
    '<title>Rain &amp; Road</title><author>The Ferrymen</author><key>G</key><capo print="false">2</capo><tempo>90</tempo><theme>Folk; Slow</theme>',
  );

  expect(song).toMatchObject({
    title: 'Rain & Road',
    artistName: 'The Ferrymen',
    originalKey: 'G',
    writtenCapoFret: 0,
    bpm: 90,
    tags: ['Folk', 'Slow'],
  });
});

test('a property that is no field stays at the end of the body', () => {
  expect(importOpenSong(' Rain', '<tempo>Moderate</tempo>').body).toBe('Rain\n\n{tempo: Moderate}');
});

test.each([
  ['section codes are labels, not chords', '[C]\n Rain\n[B2]\n Road', '[Chorus]\nRain\n\n[Bridge 2]\nRoad'],
  ['chords keep their columns', '.     G\n Down the road', '     G\nDown the road'],
  ['a semicolon starts a comment', ';Softly\n Rain', '{comment: Softly}\nRain'],
  [
    'numbered verses share the chord line',
    '[V]\n.G\n1Rain\n2Road',
    '[Verse 1]\nG\nRain\n\n[Verse 2]\nG\nRoad',
  ],
  ['padding is removed without moving a chord', '.Gmaj7 C\n Lan___tern', '[Gmaj7]Lan[C]tern'],
  ['layout codes are removed', ' Rain ||\n---\n Road', 'Rain\nRoad'],
])('%s', (_, lyrics, expectedBody) => {
  expect(importOpenSong(lyrics).body).toBe(expectedBody);
});
