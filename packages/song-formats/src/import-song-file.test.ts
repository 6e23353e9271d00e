import { SHEET_IN_G, buildFile, importFile, importFirstSong } from '../test/fixtures.ts';
import { IMPORT_LIMITS, importSongFileInSteps } from './index.ts';

describe.each([
  ['song.txt', `Café Frio\nThe Ferrymen\nKey: A\nCapo 2\n\n${SHEET_IN_G}\n`],
  ['song.cho', `{title: Café Frio}\n{key: G}\n{capo: 2}\n{soc}\n${SHEET_IN_G}\n{eoc}\n`],
  ['song.onsong', `Café Frio\nThe Ferrymen\nKey: G\nCapo: 2\n\nVerse 1:\n${SHEET_IN_G}\n`],
  [
    'opensong',
    '<?xml version="1.0"?>\n<song>\n<title>Café Frio</title>\n<lyrics>[V1]\n.G\n Rain\n</lyrics>\n</song>\n',
  ],
  [
    'openlyrics.xml',
    '<song>\n<properties><titles><title>Café Frio</title></titles></properties>\n<lyrics><verse name="c"><lines>\n<chord name="G"/>Rain</lines></verse></lyrics></song>',
  ],
])('%s', (fileName, text) => {
  test.each([
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['CR', text.replaceAll('\n', '\r')],
    ['a byte order mark', `\ufeff${text}`],
    ['leading blank lines', `\n  \n\n${text}`],
    ['trailing spaces', text.replaceAll('\n', '  \n')],
    ['decomposed accents', text.normalize('NFD')],
    ['upper-case directives', text.replace(/\{\w+|Key|Capo/g, (name) => name.toUpperCase())],
  ])('imports identically with %s', (_, variantText) => {
    expect(importFile(fileName, variantText)).toEqual(importFile(fileName, text));
  });

  test('imports identically with an upper-case extension', () => {
    expect(importFile(fileName.toUpperCase(), text)).toEqual(importFile(fileName, text));
  });
});

test('lyrics without chords are a song', () => {
  const lyrics = 'Before the ferry leaves\nWe count the paper boats\nAnd carry the ladder home';

  expect(importFirstSong('Paper Boats.txt', lyrics)).toMatchObject({ title: 'Paper Boats', body: lyrics });
});

test.each([
  ['empty.txt', 'empty', ''],
  ['blank.cho', 'empty', ' \n{ns}\n'],
  ['photo.JPG', 'notASong', Uint8Array.of(0xff, 0xd8, 0xff)],
  ['shopping.txt', 'notASong', 'eggs\nmilk\nrice\nbread'],
  [
    'letter.txt',
    'notASong',
    `Dear neighbour,\n${'We rehearse on Fridays and hope that it is not too loud. '.repeat(4)}`,
  ],
  ['package.json', 'notASong', '{"name":"tuner"}'],
  ['feed.xml', 'notASong', '<?xml version="1.0"?><rss></rss>'],
  ['search.html', 'notASong', '<html><body>No results</body></html>'],
  ['sheet.pdf', 'unsupportedFormat', '%PDF-1.7'],
  ['rich.txt', 'unsupportedFormat', '{\\rtf1 G D}'],
  ['latin1.txt', 'notUtf8', Buffer.from(`Café\n${SHEET_IN_G}`, 'latin1')],
  ['utf16.txt', 'notUtf8', Buffer.from(`\ufeff${SHEET_IN_G}`, 'utf16le')],
  ['utf16-no-mark.txt', 'notUtf8', Buffer.from(SHEET_IN_G, 'utf16le')],
  ['truncated', 'damaged', '<song><title>Rain Road</title><lyrics>.G\n Walking do'],
  ['zero-filled.txt', 'damaged', `${SHEET_IN_G}\0\0\0\0`],
  ['text.docx', 'damaged', SHEET_IN_G],
])('%s fails with %s and its name', (fileName, code, content) => {
  expect(() => importFile(fileName, content)).toThrow(expect.objectContaining({ code, fileName }));
});

test('a file past the size limit fails with the limit', () => {
  expect(() => importFile('large.txt', new Uint8Array(IMPORT_LIMITS.fileBytes + 1))).toThrow(
    expect.objectContaining({ code: 'tooLarge', limit: IMPORT_LIMITS.fileBytes }),
  );
});

test('a file past the song limit fails with the limit', () => {
  expect(() => importFile('book.cho', '[G]Rain\n{ns}\n'.repeat(IMPORT_LIMITS.songsPerFile + 1))).toThrow(
    expect.objectContaining({ code: 'tooManySongs', limit: IMPORT_LIMITS.songsPerFile }),
  );
});

test('each song of a file is one step, with the total', () => {
  const steps = [...importSongFileInSteps(buildFile('book.cho', '[G]Rain\n{ns}\n[C]Road'))];

  expect(steps).toMatchObject([
    { kind: 'song', completedCount: 1, totalCount: 2 },
    { kind: 'song', completedCount: 2, totalCount: 2 },
  ]);
});
