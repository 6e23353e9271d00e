import {
  SHEET_IN_G,
  buildDocx,
  buildDocxParagraphs,
  buildFile,
  buildZip,
  importFile,
} from '../../test/fixtures.ts';
import { IMPORT_LIMITS, importSongFileInSteps } from '../index.ts';

const FLAGS_OFFSET = 8;
const UNPACKED_SIZE_OFFSET = 24;

/** Returns `zip` with a 32-bit field of every directory record replaced by the result of `changeValue`. */
function patchDirectory(zip: Uint8Array, fieldOffset: number, changeValue: (value: number) => number) {
  const buffer = Buffer.from(zip);
  for (
    let offset = buffer.indexOf('PK\x01\x02');
    offset >= 0;
    offset = buffer.indexOf('PK\x01\x02', offset + 1)
  ) {
    buffer.writeUInt32LE(changeValue(buffer.readUInt32LE(offset + fieldOffset)), offset + fieldOffset);
  }
  return buffer;
}

function replaceBytes(zip: Uint8Array, oldText: string, newText: string) {
  return Buffer.from(Buffer.from(zip).toString('latin1').replaceAll(oldText, newText), 'latin1');
}

function expectFailure(zip: Uint8Array, expectedError: Record<string, unknown>) {
  expect(() => importFile('songs.zip', zip)).toThrow(expect.objectContaining(expectedError));
}

test('each entry is a step, and a bad one does not stop the others', () => {
  const zip = buildZip({
    'a/One.txt': SHEET_IN_G,
    'a/old.doc': 'binary',
    'Two.docx': buildDocx(buildDocxParagraphs(SHEET_IN_G)),
  });

  expect([...importSongFileInSteps(buildFile('songs.zip', zip))]).toMatchObject([
    { fileName: 'a/One.txt', song: { title: 'One' }, completedCount: 1, totalCount: 3 },
    { error: { code: 'unsupportedFormat', fileName: 'a/old.doc' }, completedCount: 2, totalCount: 3 },
    { fileName: 'Two.docx', song: { title: 'Two' }, completedCount: 3, totalCount: 3 },
  ]);
});

test('directories and operating system files are ignored', () => {
  const ignoredPaths = [
    'a/',
    '__MACOSX/a/._One.txt',
    'a/.DS_Store',
    'Thumbs.db',
    'desktop.ini',
    '~$One.docx',
  ];
  const zip = buildZip({
    './a/One.txt': SHEET_IN_G,
    ...Object.fromEntries(ignoredPaths.map((path) => [path, ''])),
  });

  expect(importFile('songs.zip', zip)).toMatchObject({ songs: [{ title: 'One' }], failures: [] });
});

test('a ZIP with no files is empty', () => {
  expectFailure(buildZip({ '.DS_Store': '' }), { code: 'empty', fileName: 'songs.zip' });
});

test('a truncated ZIP is damaged', () => {
  expectFailure(buildZip({ 'One.txt': SHEET_IN_G }).subarray(0, 90), {
    code: 'damaged',
    fileName: 'songs.zip',
  });
});

test('an entry that fails its checksum is damaged', () => {
  const zip = buildZip({ 'One.txt': SHEET_IN_G }, { level: 0 });

  expectFailure(replaceBytes(zip, 'quiet', 'quilt'), { code: 'damaged', fileName: 'One.txt' });
});

test('an entry that is larger than its header claims is refused, not truncated', () => {
  const zip = buildZip({ 'One.txt': SHEET_IN_G.repeat(1000) });

  expectFailure(
    patchDirectory(zip, UNPACKED_SIZE_OFFSET, () => 100),
    { code: 'damaged', fileName: 'One.txt' },
  );
});

test('an entry past the size limit is refused before it is unpacked', () => {
  const zip = patchDirectory(
    buildZip({ 'One.txt': SHEET_IN_G }),
    UNPACKED_SIZE_OFFSET,
    () => IMPORT_LIMITS.fileBytes + 1,
  );

  expectFailure(zip, { code: 'tooLarge', fileName: 'One.txt', limit: IMPORT_LIMITS.fileBytes });
});

test('entries that together pass the unpacked limit are refused before any is unpacked', () => {
  const zip = buildZip(Object.fromEntries([...'abcdefgh'].map((name) => [`${name}.txt`, SHEET_IN_G])));

  expectFailure(
    patchDirectory(zip, UNPACKED_SIZE_OFFSET, () => IMPORT_LIMITS.fileBytes),
    { code: 'unpackedTooLarge', fileName: 'songs.zip', limit: IMPORT_LIMITS.unpackedBytes },
  );
});

test('an encrypted entry is reported as encrypted', () => {
  expectFailure(
    patchDirectory(buildZip({ 'One.txt': SHEET_IN_G }), FLAGS_OFFSET, (flags) => flags + 1),
    { code: 'encrypted' },
  );
});

test('an entry name in another encoding never becomes a garbled title', () => {
  expectFailure(replaceBytes(buildZip({ 'Cafe.txt': SHEET_IN_G }), 'Cafe', 'Caf\x82'), {
    code: 'fileNameNotUtf8',
  });
});

test('a ZIP nested four deep is refused', () => {
  const zip = [1, 2, 3].reduce(
    (innerZip) => buildZip({ 'inner.zip': innerZip }),
    buildZip({ 'One.txt': SHEET_IN_G }),
  );

  expectFailure(zip, { code: 'unsupportedFormat', fileName: 'inner.zip' });
});
