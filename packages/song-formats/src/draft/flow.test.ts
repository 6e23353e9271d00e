import { importFirstSong } from '../../test/fixtures.ts';

const SECTIONS = 'Verse 1:\n[G]Rain\n\nPre-Chorus:\n[Am]Soon\n\nChorus:\n[C]Pour';
const importOnSong = (flow: string) =>
  importFirstSong('song.onsong', `Rain Road\nFlow: ${flow}\n\n${SECTIONS}`);

test.each(['V1 PC C C', 'v pc C1 C', 'V1 PC C x2', 'Verse 1, Pre-Chorus, Chorus, Chorus'])(
  "OnSong's flow %s becomes the section order",
  (flow) => {
    expect(importOnSong(flow)).toMatchObject({
      sectionOrder: ['Verse 1', 'Pre-Chorus', 'Chorus', 'Chorus'],
      body: SECTIONS,
    });
  },
);

test('a flow that names an unknown section stays in the body', () => {
  const song = importOnSong('V1 B C');

  expect(song.sectionOrder).toBeUndefined();
  expect(song.body).toContain('Flow: V1 B C');
});

test("OpenSong's presentation becomes the section order", () => {
  const lyrics = '[V]\n.G\n1Rain\n2Snow\n[P]\n.Am\n Soon\n[C]\n.C\n Pour';
  const xml = `<song><title>Rain</title><presentation>V1 P C V2 C</presentation><lyrics>${lyrics}</lyrics></song>`;

  expect(importFirstSong('rain.xml', xml).sectionOrder).toEqual([
    'Verse 1',
    'Pre-Chorus',
    'Chorus',
    'Verse 2',
    'Chorus',
  ]);
});
