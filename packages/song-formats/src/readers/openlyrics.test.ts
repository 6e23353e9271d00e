import { importFirstSong, listChordSymbols } from '../../test/fixtures.ts';

function importOpenLyrics(lines: string, properties = '') {
  return importFirstSong(
    'song.xml',
    `<song xmlns="http://openlyrics.info/namespace/2009/song" version="0.9">
      <properties><titles><title>Rain Road</title><title>Estrada</title></titles>${properties}</properties>
      <lyrics><verse name="v1"><lines>${lines}</lines></verse></lyrics>
    </song>`,
  );
}

test('the properties become fields', () => {
  const song = importOpenLyrics(
    'Rain',
    '<authors><author>The Ferrymen</author></authors><key>Em</key><tempo type="bpm">84</tempo><timeSignature>3/4</timeSignature>',
  );

  expect(song).toMatchObject({
    title: 'Rain Road',
    artistName: 'The Ferrymen',
    originalKey: 'Em',
    bpm: 84,
    timeSignature: '3/4',
  });
});

test.each([
  ['only <br/> ends a line', 'Down the\n   road<br/>\n   back home', 'Down the road\nback home'],
  ['an empty chord precedes its syllable', 'Lan<chord name="G"/>tern', 'Lan[G]tern'],
  ['a chord can wrap text', '<chord root="C" structure="min7" bass="Eb">Rain</chord>', '[Cm7/Eb]Rain'],
  ['a comment gets its own line', '<comment>Softly</comment>Rain', '{comment: Softly}\nRain'],
])('%s', (_, lines, expectedText) => {
  expect(importOpenLyrics(lines).body).toBe(`[Verse 1]\n${expectedText}`);
});

test('a long interval formula is written with tensions', () => {
  expect(listChordSymbols(importOpenLyrics('<chord root="C" structure="3-5-m7-9-a11"/>').body)).toEqual([
    'C7(9,#11)',
  ]);
});

test.each(
  'power min aug dim dom7 maj7 min7 dim7 halfdim7 minmaj7 augmaj7 aug7 maj6 maj6b min6 min6b dom9 dom9b maj9 min9 minmaj9 aug9 halfdim9 sus4 sus2 add9'.split(
    ' ',
  ),
)('the structure %s gives a chord that can be transposed', (structure) => {
  expect(listChordSymbols(importOpenLyrics(`<chord root="C" structure="${structure}"/>`).body)).toHaveLength(
    1,
  );
});
