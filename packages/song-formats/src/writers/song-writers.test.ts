import {
  ENGLISH_LABELS,
  PORTUGUESE_LABELS,
  SHEET_IN_G,
  buildSong,
  listChordSymbols,
} from '../../test/fixtures.ts';
import { formatSongAsChordPro, formatSongAsText, importSongText, type ExportSong } from '../index.ts';

describe('text', () => {
  test('has a bold title, the shown key and a monospace sheet', () => {
    const song = buildSong({ bpm: 96, body: '{soc}\n{c: softly}\n[G]Walking [D/F#]down\n{eoc}' });

    expect(
      formatSongAsText(song, { transpose: 4, playerCapoFret: 2 }, PORTUGUESE_LABELS).split('\n'),
    ).toEqual([
      '*Rain Road*',
      '_The Ferrymen_',
      'Tom: B (forma de A)',
      'Capotraste: 2',
      'BPM: 96',
      '',
      '```',
      '[Refrão]',
      '(softly)',
      'A       E/G#',
      'Walking down',
      '```',
    ]);
  });

  test('shows degrees', () => {
    expect(formatSongAsText(buildSong(), { notation: 'degrees' }, ENGLISH_LABELS)).toContain(
      '1            5/7\nWalking down the',
    );
  });

  test('shows lyrics alone as plain text', () => {
    expect(formatSongAsText(buildSong(), { notation: 'lyrics' }, ENGLISH_LABELS)).toBe(
      '*Rain Road*\n_The Ferrymen_\nKey: G\n\nWalking down the quiet road\nCarry the ladder back home',
    );
  });

  test('wraps a long line with each chord over its syllable', () => {
    const song = buildSong({ body: '[G]Walking down the quiet road be[C]fore the ferry [D]leaves' });

    expect(formatSongAsText(song, {}, ENGLISH_LABELS)).toContain(
      ['G', 'Walking down the quiet road', '  C              D', 'before the ferry leaves'].join('\n'),
    );
  });

  test.each([
    ['chords that stand alone', '[Intro] G  D/F#  Em7  C9  G  D/F#  Em7  C9  Am7  D4  D'],
    ['chords past the end of the lyrics', 'G          D/F#    Em7    C9    Am7    D4    D\nWalking down'],
    ['chords placed with tabs', 'G\t\t\tC\t\tD\nWalking down the quiet road before the ferry leaves'],
    ['an indented line', `${' '.repeat(34)}G   D\n${' '.repeat(34)}Walking down`],
  ])('wraps %s at 32 columns', (_, body) => {
    const text = formatSongAsText(buildSong({ body }), {}, ENGLISH_LABELS);

    expect(text.split('\n').filter((line) => line.length > 32 || line.includes('\t'))).toEqual([]);
    expect(listChordSymbols(importSongText(text).body)).toEqual(listChordSymbols(body));
  });

  test('names the tuning of a guitar that is tuned down', () => {
    expect(
      formatSongAsText(buildSong({ originalKey: 'F#', writtenCapoFret: -1 }), {}, ENGLISH_LABELS),
    ).toContain('Key: F# (shapes in G)\nTuning: ½ step down\n');
  });

  test.each([
    ['written with flats', { body: '[Gb]Rain [Db]road' }, {}],
    [
      'respelled with flats',
      { body: '[E]Rain [B]road', writtenCapoFret: 2 },
      { playerCapoFret: 0, preferFlats: true },
    ],
  ])('says Gb above chords that are %s', (_, overrides, view) => {
    const song = buildSong({ originalKey: 'F#', ...overrides });

    expect(formatSongAsText(song, view, ENGLISH_LABELS)).toContain('Key: Gb\n\n```\nGb');
  });

  test.each(['{c: melody starts on [B]}', '{c: A B}', '{key: A}'])('shows %j without braces', (directive) => {
    const song = buildSong({ body: `${SHEET_IN_G}\n${directive}` });

    expect(formatSongAsText(song, {}, ENGLISH_LABELS)).not.toContain('{');
  });
});

describe('ChordPro', () => {
  test('has inline chord names in the shown key, whatever the notation', () => {
    const song = buildSong({ body: '[Verse]\nG       D/F#\nWalking down' });

    expect(formatSongAsChordPro(song, { transpose: 2, notation: 'degrees' })).toBe(
      '{title: Rain Road}\n{artist: The Ferrymen}\n{key: A}\n\n{comment: Verse}\n[A]Walking [E/G#]down\n',
    );
  });

  test('writes the key of the shapes beside a capo', () => {
    expect(formatSongAsChordPro(buildSong({ originalKey: 'Bb', writtenCapoFret: 3 }))).toContain(
      '{key: G}\n{capo: 3}',
    );
  });

  test('writes a negative capo in a private directive', () => {
    expect(formatSongAsChordPro(buildSong({ originalKey: 'F#', writtenCapoFret: -1 }))).toContain(
      '{key: G}\n{x_capo: -1}',
    );
  });

  test.each(['E|--0--3--|', '{start_of_tab}\nE|--0--3--|\n{end_of_tab}'])(
    'has one tab environment for %j',
    (body) => {
      expect(formatSongAsChordPro(buildSong({ body }))).toContain(
        '\n\n{start_of_tab}\nE|--0--3--|\n{end_of_tab}\n',
      );
    },
  );

  test('imports back with its details', () => {
    const details = {
      bpm: 96,
      timeSignature: '6/8',
      durationSeconds: 3725,
      tags: ['Folk', 'Slow'],
      referenceUrl: 'https://example.com/rain',
    };

    expect(importSongText(formatSongAsChordPro(buildSong(details)))).toMatchObject(details);
  });
});

describe.each([
  ['English text', (song: ExportSong) => formatSongAsText(song, {}, ENGLISH_LABELS)],
  ['Portuguese text', (song: ExportSong) => formatSongAsText(song, {}, PORTUGUESE_LABELS)],
  ['ChordPro', (song: ExportSong) => formatSongAsChordPro(song)],
])('%s imports back with the same title, artist, key, capo and chords', (_, formatSong) => {
  test.each<[string, Partial<ExportSong>]>([
    ['a plain song', {}],
    ['no artist', { artistName: undefined }],
    ['a capo', { originalKey: 'Bb', writtenCapoFret: 3 }],
    ['a negative capo', { originalKey: 'F', writtenCapoFret: -2 }],
    ['chords that contradict the key', { originalKey: 'G', writtenCapoFret: 2 }],
    ['chords that contradict the key of the shapes', { originalKey: 'B', writtenCapoFret: 2 }],
    ['names that look like chords', { title: 'Em', artistName: 'A' }],
    ['a title that looks like a label', { title: 'Intro', artistName: undefined }],
    ['punctuation in the names', { title: 'Rain - Road: {live} *2*', artistName: 'Tom_Zé & Cia' }],
    ['a capo remark in the body', { body: `Capo 2\n${SHEET_IN_G}` }],
    ['chord names in a comment', { body: `{comment: A B}\n${SHEET_IN_G}` }],
  ])('for %s', (_name, overrides) => {
    const { title, artistName, originalKey, writtenCapoFret, body } = buildSong(overrides);

    const draft = importSongText(formatSong(buildSong(overrides)));

    expect([draft.title, draft.artistName, draft.originalKey, draft.writtenCapoFret]).toEqual([
      title,
      artistName,
      originalKey,
      writtenCapoFret,
    ]);
    expect(listChordSymbols(draft.body)).toEqual(listChordSymbols(body));
  });
});
