import { SHEET_IN_G, importFirstSong } from '../../../test/fixtures.ts';
import { importSongText } from '../../index.ts';

const NAMES = { title: 'Barco Lento', artistName: 'Trio Aroeira' };

describe('a title that looks like chords, a label or a remark', () => {
  test.each([
    'A Ponte',
    'Em Casa',
    'E Agora?',
    'A Ponte E A Lua',
    'Am I Home',
    "(Don't) Leave the Porch",
    'Final',
    'Solo',
    'Em',
    'C Major Blues',
    'Psalm 23: The Road',
  ])('%j keeps the whole header', (title) => {
    const header = `${title}\nTrio Aroeira\nTom: Bb (forma dos acordes no tom de G)\nCapotraste na 3ª casa`;

    expect(importSongText(`${header}\n\n${SHEET_IN_G}`)).toMatchObject({
      title,
      artistName: 'Trio Aroeira',
      originalKey: 'Bb',
      writtenCapoFret: 3,
      body: SHEET_IN_G,
    });
  });

  test.each(['A Ponte', 'A ponte', "(Don't) Leave the Porch", '1. Barco Lento'])(
    '%j alone is a title',
    (title) => {
      expect(importSongText(`${title}\n\n${SHEET_IN_G}`)).toMatchObject({ title, body: SHEET_IN_G });
    },
  );

  test.each(['A Banda', 'E Street Trio'])('%j under a title is the artist', (artistName) => {
    expect(importSongText(`Barco Lento\n${artistName}\nTom: G\n\n${SHEET_IN_G}`)).toMatchObject({
      artistName,
      body: SHEET_IN_G,
    });
  });

  test.each([
    'Intro\nTom: G',
    'Intro: A\nTom: G',
    'G  D\nTom: G',
    'Refrão\nAleluia Aleluia\n',
    '(oh) we count the boats\n',
  ])('%j has no title', (text) => {
    expect(importSongText(`${text}\n${SHEET_IN_G}`).title).toBeUndefined();
  });
});

test.each([
  '*Barco Lento*\nTrio Aroeira\nTom: *Em*',
  '🎵 *Barco Lento*\n🎤 Trio Aroeira\n🎸 Tom: Em',
  '🎶 Barco Lento 🎶\n🎙️ _Trio Aroeira_\n🎼 *Tom:* Em',
  '*Barco Lento* - Trio Aroeira\n_Tom: Em_',
  '*Barco Lento*\n*Trio Aroeira*\n*Tom*: _Em_',
  '🎵 Música: *Barco Lento*\n🎤 Artista: Trio Aroeira\n🎸 Tom: Em 🥁 BPM: 90',
  'Barco Lento\nTrio Aroeira\n🎸 Tom: Em\n⏱️ BPM: 90',
  '# Barco Lento\n## Trio Aroeira\n- **Tom:** Em',
  'titulo: Barco Lento\nartista: Trio Aroeira\ntom: Em\n---',
  '---\ntitle: "Barco Lento"\nartist: \'Trio Aroeira\'\nkey: Em\n---',
  'Barco Lento\nTrio Aroeira\nTom: Em\n==========',
  '*Barco Lento* (Tom: Em)\nTrio Aroeira',
  '1️⃣ *🎵 Barco Lento*\nTrio Aroeira\nTom - Em',
  '{t: Barco Lento}\n{st: Trio Aroeira}\n# Key: Em',
  'Barco Lento (Em)\nTrio Aroeira',
  'Barco Lento [Em]\nTrio Aroeira',
  'Barco Lento (Tom: Em)\nTrio Aroeira',
  'Trio Aroeira - Barco Lento - Em',
  '{title: Barco Lento (Key of Em)}\n{artist: Trio Aroeira}',
  '{title: Barco Lento}\n{st: by Trio Aroeira}\n{comment: Key: Em}',
])('the header %j gives the names and the key, and leaves the body', (header) => {
  expect(importSongText(`${header}\n\n${SHEET_IN_G}`)).toMatchObject({
    ...NAMES,
    originalKey: 'Em',
    isKeySuggested: false,
    body: SHEET_IN_G,
  });
});

test('a letter after the title is no key if the song lacks that chord', () => {
  expect(importSongText(`Barco Lento (B)\n\n${SHEET_IN_G}`)).toMatchObject({
    title: 'Barco Lento (B)',
    originalKey: 'G',
  });
});

test('comments give the key, the tempo and the capo', () => {
  const text = `{title: Low Tide}\n{comment: Key: A}\n{ci: Tempo: 92}\n{c: Capo 2}\n\n${SHEET_IN_G}`;

  expect(importSongText(text)).toMatchObject({
    originalKey: 'A',
    bpm: 92,
    writtenCapoFret: 2,
    body: SHEET_IN_G,
  });
});

test.each(['(Segunda melodia)', 'Hino 18'])('the remark %j under a title stays in the body', (remark) => {
  const song = importFirstSong('18.txt', `Barco Lento\n${remark}\n\n${SHEET_IN_G}`);

  expect([song.title, song.artistName, song.body]).toEqual([
    'Barco Lento',
    undefined,
    `${remark}\n\n${SHEET_IN_G}`,
  ]);
});

test("SongSelect's chart header gives the title, the key and the tempo", () => {
  const header =
    'Harvest Table\nAda Sample | Ben Sample\n(as recorded by The Millhands)\nKey - G | Tempo - 70 | Time - 4/4';

  expect(importSongText(`${header}\n\nVERSE 1\n${SHEET_IN_G}`)).toMatchObject({
    title: 'Harvest Table',
    originalKey: 'G',
    bpm: 70,
  });
});

test.each([
  '120 B - Sino da Manhã',
  '120b – Sino da Manhã',
  'Hino 120 - Sino da Manhã',
  'Nº 120 - Sino da Manhã',
  'Sino da Manhã - HC 120',
])('the hymn number in %j is not an artist', (title) => {
  const song = importFirstSong('120b.txt', `${title}\n\n${SHEET_IN_G}`);

  expect([song.title, song.artistName]).toEqual([title, undefined]);
});

test.each([
  ['The Millhands - 1974', 'The Millhands', '{year: 1974}\n'],
  ['The Millhands (1974)', 'The Millhands', '{year: 1974}\n'],
  ['Millhands, 1974', 'Millhands', '{year: 1974}\n'],
  ['(The Millhands, 1974)', 'The Millhands', '{year: 1974}\n'],
  ['The Millhands © 1974', 'The Millhands', '{year: 1974}\n'],
  ['The 1974', 'The 1974', ''],
  ['1974', undefined, '{st: 1974}\n'],
])('the subtitle %j gives the artist %j', (subtitle, artistName, bodyStart) => {
  const song = importFirstSong('k.chopro', `{t: Copper Kettle}\n{st: ${subtitle}}\n${SHEET_IN_G}`);

  expect([song.artistName, song.body]).toEqual([artistName, bodyStart + SHEET_IN_G]);
});

test.each([
  ['Barco Lento.txt', 'Barco Lento - Trio Aroeira'],
  ['barco_lento.txt', 'Barco Lento – Trio Aroeira'],
  ['03 - Barco Lento (1).txt', 'Barco Lento - Trio Aroeira'],
  ['Barco Lento.txt', 'Trio Aroeira - Barco Lento'],
  ['Barco Lento.txt', 'Trio Aroeira\nBarco Lento'],
])('the file name %j says which part of %j is the title', (fileName, heading) => {
  expect(importFirstSong(fileName, `${heading}\n\n${SHEET_IN_G}`)).toMatchObject(NAMES);
});

test('the half of a title line that is sung is the title', () => {
  expect(importSongText(`Quiet Road - Trio Aroeira\n\n${SHEET_IN_G}`).title).toBe('Quiet Road');
});

test.each([
  'Bom dia pessoal! Segue a de domingo',
  'Hey guys, here is the one for Sunday',
  'Para o ensaio de hoje:',
])('the greeting %j above a plain title stays in the body', (greeting) => {
  const { body, ...fields } = importSongText(`${greeting}\n\nBarco Lento\nTrio Aroeira\n\n${SHEET_IN_G}`);

  expect(fields).toMatchObject(NAMES);
  expect(body.split('\n')[0]).toBe(greeting);
});

test('a greeting above a bold title stays in the body', () => {
  expect(
    importSongText(`Bom dia pessoal\n\n*Barco Lento*\nTrio Aroeira\nTom: G\n${SHEET_IN_G}`),
  ).toMatchObject({
    ...NAMES,
    body: `Bom dia pessoal\n\n${SHEET_IN_G}`,
  });
});

test('a hymn number above a name is part of the title', () => {
  expect(importSongText(`120 B\nSino da Manhã\n\n${SHEET_IN_G}`).title).toBe('120 B - Sino da Manhã');
});
