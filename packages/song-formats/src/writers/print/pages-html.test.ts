import { ENGLISH_LABELS, buildSong } from '../../../test/fixtures.ts';
import { formatSetlistAsSheetsHtml, formatSongAsHtml } from '../../index.ts';
import { findTexts, parseHtml } from '../../readers/markup.ts';
import { PRINT_WIDTH } from './html.ts';

const URI = 'data:image/png;base64,AAAA';
const PAGE = { id: 'page', hash: 'hash', byteCount: 3, width: 1000, height: 2000, rotation: 0 as const };

function buildScannedSong(overrides = {}) {
  return { ...buildSong({ body: '', pages: [PAGE] }), pageUris: new Map([[PAGE.hash, URI]]), ...overrides };
}

test('a rotated page fits the printable width', () => {
  const html = formatSongAsHtml(buildScannedSong({ pages: [{ ...PAGE, rotation: 90 }] }), {}, ENGLISH_LABELS);

  expect(html).toContain(
    `width: ${PRINT_WIDTH.toFixed(1)}pt; height: ${(PRINT_WIDTH / 2).toFixed(1)}pt"><img alt="" src="${URI}"`,
  );
});

test('a page without its image says so', () => {
  const html = formatSongAsHtml(buildScannedSong({ pageUris: new Map() }), {}, ENGLISH_LABELS);

  expect(findTexts('.scan', parseHtml(html, 'print.html'))).toEqual([ENGLISH_LABELS.missingPage]);
});

test.each([
  [0, []],
  [2, [ENGLISH_LABELS.fixedKeyPages]],
])('a setlist item with the shift %i has the notes %j', (keyOverride, expected) => {
  const items = [{ kind: 'song' as const, song: buildScannedSong(), keyOverride, note: null }];

  const html = formatSetlistAsSheetsHtml({ name: 'Friday', notes: null, items }, ENGLISH_LABELS);

  expect(findTexts('article .note', parseHtml(html, 'print.html'))).toEqual(expected);
});

test('a part in Bb says that its pages do not change key', () => {
  const html = formatSongAsHtml(buildScannedSong(), { instrumentSemitones: 2 }, ENGLISH_LABELS);

  expect(findTexts('article .note', parseHtml(html, 'print.html'))).toEqual([ENGLISH_LABELS.fixedKeyPages]);
});
