import { EMPTY_SONG_FIELDS } from '@setlist/protocol';

import { ENGLISH_LABELS } from '../../test/fixtures.ts';
import { formatSetlistAsSheetsHtml } from './print/setlist-sheets-html.ts';
import { formatSongAsHtml } from './print/song-html.ts';
import { formatSongAsChordPro } from './song-chordpro.ts';
import { formatSongAsText } from './song-text.ts';

const song = {
  ...EMPTY_SONG_FIELDS,
  title: 'Rain Road',
  originalKey: 'G',
  body: '[Chorus]\n[C]Pouring\n\n[Verse]\n[G]Walking\n\n[Chorus]',
};

const listLyrics = (text: string) => text.match(/Pouring|Walking/g);

describe.each([
  ['text', formatSongAsText],
  ['ChordPro', formatSongAsChordPro],
  ['a PDF', formatSongAsHtml],
])('%s', (_name, formatSong) => {
  test('writes out a label that has no lines', () => {
    expect(listLyrics(formatSong(song, {}, ENGLISH_LABELS))).toEqual(['Pouring', 'Walking', 'Pouring']);
  });

  test("follows the song's order", () => {
    const orderedSong = { ...song, sectionOrder: ['Verse', 'Chorus'] };

    expect(listLyrics(formatSong(orderedSong, {}, ENGLISH_LABELS))).toEqual(['Walking', 'Pouring']);
  });
});

test("a setlist item's order replaces the song's", () => {
  const item = {
    kind: 'song',
    song: { ...song, sectionOrder: ['Chorus'] },
    keyOverride: 0,
    note: null,
  } as const;
  const setlist = { name: 'Show', notes: null, items: [{ ...item, sectionOrder: ['Verse'] }] };

  expect(listLyrics(formatSetlistAsSheetsHtml(setlist, ENGLISH_LABELS))).toEqual(['Walking']);
});

test('a PDF for an instrument in Bb names both keys and no capo', () => {
  const html = formatSongAsHtml({ ...song, writtenCapoFret: 2 }, { instrumentSemitones: 2 }, ENGLISH_LABELS);

  expect(html).toContain('A (concert G)');
  expect(html).not.toContain('Capo');
});
