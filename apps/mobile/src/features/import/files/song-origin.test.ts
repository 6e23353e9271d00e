import type { SongDraft } from '@setlist/song-formats';

import { buildPickedFile } from '../../../../test/fake-import-services.ts';
import { buildSongOrigin, findDoubt } from './song-origin.ts';

const SONG: SongDraft = {
  title: 'Rain Road',
  body: 'G  D  C\nWalking down',
  originalKey: 'G',
  isKeySuggested: false,
  writtenCapoFret: 0,
  tags: [],
};

function findPdfDoubt(fields: Partial<SongDraft>, { fileName = 'song.pdf', lastIndex = 0 } = {}) {
  const song = { ...SONG, ...fields };
  const file = buildPickedFile(fileName, '');
  const pdf = { file, pageRange: { firstIndex: 0, lastIndex }, isWholeFile: true };
  return findDoubt(song, buildSongOrigin(song, fileName, pdf));
}

test.each([
  [undefined, {}],
  ['unrecognizedChords', { body: 'G  D  Gxx7  Em\nWalking down' }],
  ['noChords', { body: 'Walking down', originalKey: undefined }],
  [undefined, { body: 'G  D  Gxx7  Em\nWalking down', source: 'file' as const }],
])('the doubt is %s for %j', (expectedDoubt, fields) => {
  expect(findPdfDoubt(fields)).toBe(expectedDoubt);
});

test.each([
  ['scan_0042.pdf', 'scan 0042', 'namedAfterFile'],
  ['DOC-20270110-WA0003.pdf', 'DOC 20270110 WA0003', 'namedAfterFile'],
  ['Digitalização 3.pdf', 'Digitalização 3', 'namedAfterFile'],
  ['Café e Saudade.pdf', 'Café e Saudade', undefined],
  ['book.pdf', '1999', undefined],
])('in %s, the title "%s" has the doubt %s', (fileName, title, expectedDoubt) => {
  expect(findPdfDoubt({ title }, { fileName })).toBe(expectedDoubt);
});

test('a song of 20 pages may be several', () => {
  expect(findPdfDoubt({}, { lastIndex: 19 })).toBe('manyPages');
});

test('an edited title ends the doubt about the name', () => {
  const origin = buildSongOrigin({ ...SONG, title: 'scan 0042' }, 'scan_0042.pdf');

  expect(findDoubt(SONG, origin)).toBeUndefined();
});
