import { LIMITS } from '@setlist/protocol';
import { IMPORT_LIMITS } from '@setlist/song-formats';
import { strToU8, zipSync } from 'fflate';

import { SCAN_PAGE, buildSongPage } from '../../../../../../packages/song-formats/test/pdf-pages.ts';
import { buildPage } from '../../../../test/builders.ts';
import { buildPickedFile } from '../../../../test/fake-import-services.ts';
import { buildFakePdf, createFakePdfReader } from '../../../../test/fake-pdf-reader.ts';
import type { PickedFile } from '../../../services/files/file-picker.ts';
import { readFiles, type ReadProgress } from './read-files.ts';

const SHEET = buildFakePdf([buildSongPage('Rain Road')]);
const SHEET_FILE = buildPickedFile('rain.pdf', SHEET);

const storeImage = async () => buildPage();

function readPickedFiles(files: PickedFile[], onProgress: (progress: ReadProgress) => void = () => {}) {
  return readFiles(files, createFakePdfReader(), {
    signal: new AbortController().signal,
    onProgress,
    storeImage,
  });
}

function buildZip(textsByPath: Record<string, string>) {
  const entries = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
  return buildPickedFile('songs.zip', zipSync(Object.fromEntries(entries)));
}

test('a song keeps its PDF and its page range', async () => {
  const { songs, origins } = await readPickedFiles([SHEET_FILE]);

  expect(origins.get(songs[0]!)?.pdf).toMatchObject({
    file: SHEET_FILE,
    pageRange: { firstIndex: 0, lastIndex: 0 },
  });
});

test('a shared PDF without an extension is read', async () => {
  expect((await readPickedFiles([buildPickedFile('attachment', SHEET)])).songs).toMatchObject([
    { title: 'Rain Road' },
  ]);
});

test('the entries of a ZIP are read on after a PDF that fails', async () => {
  const zip = buildZip({
    'a.pdf': buildFakePdf('pdfLocked'),
    'b.pdf': SHEET,
    'c.cho': '{title: Slow River}\n[G]Carry me',
  });

  expect(await readPickedFiles([zip])).toMatchObject({
    songs: [{ title: 'Rain Road' }, { title: 'Slow River' }],
    failures: [{ code: 'pdfLocked', fileName: 'a.pdf' }],
  });
});

test('a PDF from a ZIP can be read again', async () => {
  const { songs, origins } = await readPickedFiles([buildZip({ 'rain.pdf': SHEET })]);

  expect(await origins.get(songs[0]!)?.pdf?.file.readBytes()).toEqual(await SHEET_FILE.readBytes());
});

test.each([
  ['a scan', [SCAN_PAGE, SCAN_PAGE], ['Hymns']],
  [
    'a mixed PDF',
    [SCAN_PAGE, buildSongPage('Rain Road'), SCAN_PAGE, SCAN_PAGE],
    ['Rain Road', 'Hymns (1)', 'Hymns (3–4)'],
  ],
])('each run of scanned pages in %s is a song', async (_, pages, expectedTitles) => {
  const { songs } = await readPickedFiles([buildPickedFile('Hymns.pdf', buildFakePdf(pages))]);

  expect(songs.map(({ title }) => title)).toEqual(expectedTitles);
});

test('a scanned book with more pages than a song can have is refused', async () => {
  const book = buildFakePdf(Array(LIMITS.pagesPerSong + 1).fill(SCAN_PAGE));

  expect(await readPickedFiles([buildPickedFile('book.pdf', book)])).toMatchObject({
    songs: [],
    failures: [{ code: 'tooManyScannedPages', limit: LIMITS.pagesPerSong }],
  });
});

test("a SongbookPro set refers to the song that was read from its song's PDF", async () => {
  const data = {
    songs: [{ Id: 1, name: 'Hymn', content: '' }],
    sets: [
      {
        details: { name: 'Sunday', date: '2027-01-10' },
        contents: [{ SongId: 1, Order: 0, NotesText: 'Slowly' }],
      },
    ],
  };
  const archive = buildZip({
    'dataFile.txt': `1.0\r\n${JSON.stringify(data)}`,
    '1.pdf': buildFakePdf([SCAN_PAGE]),
  });

  const { setlists } = await readPickedFiles([archive]);

  expect(setlists).toMatchObject([{ items: [{ kind: 'song', song: { title: 'Hymn' }, note: 'Slowly' }] }]);
});

test('a PDF over the size limit is refused', async () => {
  const { failures } = await readPickedFiles([{ ...SHEET_FILE, byteCount: IMPORT_LIMITS.pdfBytes + 1 }]);

  expect(failures).toMatchObject([{ code: 'tooLarge', limit: IMPORT_LIMITS.pdfBytes }]);
});

test('progress rises with each page of each PDF in a ZIP', async () => {
  const book = buildFakePdf([SCAN_PAGE, SCAN_PAGE]);
  const fractions: number[] = [];

  await readPickedFiles([buildZip({ 'a.pdf': book, 'b.pdf': book })], ({ fraction }) =>
    fractions.push(fraction),
  );

  expect(fractions).toEqual(expect.arrayContaining([0.2, 0.4, 0.7, 0.9]));
});

test('an abort between pages rejects, and closes the document', async () => {
  const controller = new AbortController();
  const pdfReader = createFakePdfReader();
  const file = buildPickedFile('book.pdf', buildFakePdf([SCAN_PAGE, SCAN_PAGE]));

  const reading = readFiles([file], pdfReader, {
    signal: controller.signal,
    onProgress: ({ fraction }) => fraction > 0 && controller.abort(),
  });

  await expect(reading).rejects.toMatchObject({ name: 'AbortError' });
  expect(pdfReader.openDocumentCount).toBe(0);
});
