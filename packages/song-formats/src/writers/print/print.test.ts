import { ENGLISH_LABELS, buildSong } from '../../../test/fixtures.ts';
import {
  formatSetlistAsFloorHtml,
  formatSetlistAsSheetsHtml,
  formatSongAsHtml,
  type ExportSetlist,
} from '../../index.ts';
import { findTexts, parseHtml } from '../../readers/markup.ts';
import { buildSetlistRows } from '../setlist-rows.ts';
import { SONG_HEIGHT, layOutFloorList } from './floor-layout.ts';

function selectTexts(selector: string, html: string) {
  return findTexts(selector, parseHtml(html, 'print.html'));
}

function buildSongItems(songCount: number, overrides = {}) {
  return Array.from({ length: songCount }, () => ({
    kind: 'song' as const,
    song: buildSong(),
    keyOverride: 0,
    note: null,
    ...overrides,
  }));
}

function buildSetlist(items: ExportSetlist['items']): ExportSetlist {
  return { name: 'Friday', notes: null, items };
}

describe('a sheet', () => {
  test('keeps each chord in one block with its syllable, in the shown key', () => {
    const html = formatSongAsHtml(
      buildSong({ body: 'The lan[G]tern swings' }),
      { transpose: 2 },
      ENGLISH_LABELS,
    );

    expect(selectTexts('.word > .segment', html)).toEqual(['Atern ']);
  });

  test('keeps a label in one block with its first line', () => {
    const html = formatSongAsHtml(
      buildSong({ body: '[Chorus]\n{c: softly}\nFirst line\nSecond line' }),
      {},
      ENGLISH_LABELS,
    );

    expect(selectTexts('.opening > *', html)).toEqual(['Chorus', 'softly', 'First line']);
  });

  test('raises the suffix of a degree', () => {
    const html = formatSongAsHtml(buildSong({ body: '[D7]Rain' }), { notation: 'degrees' }, ENGLISH_LABELS);

    expect(html).toContain('5<sup>7</sup>');
  });

  test.each([
    ['many short lines', 1, '[G]Rain on the road\n'.repeat(40)],
    ['few lines', 0, '[G]Rain on the road\n'.repeat(10)],
    ['many long lines', 0, '[G]Walking down the quiet road before the ferry leaves\n'.repeat(40)],
  ])('with %s has %i two-column blocks', (_, expectedCount, body) => {
    expect(
      selectTexts('.two-columns', formatSongAsHtml(buildSong({ body }), {}, ENGLISH_LABELS)),
    ).toHaveLength(expectedCount);
  });

  test("in a setlist uses the item's key, not the player's transposition", () => {
    const setlist = buildSetlist(buildSongItems(1, { keyOverride: 2, view: { transpose: 5 } }));

    expect(selectTexts('.chord', formatSetlistAsSheetsHtml(setlist, ENGLISH_LABELS))).toEqual([
      'A',
      'E/G#',
      'F#m',
      'D',
      'A',
    ]);
  });
});

describe('the floor list', () => {
  const listHeight = 600;

  function layOutItems(items: ExportSetlist['items']) {
    return layOutFloorList(buildSetlistRows(buildSetlist(items), ENGLISH_LABELS), 480, listHeight);
  }

  test('shows each title with its setlist key', () => {
    const html = formatSetlistAsFloorHtml(
      buildSetlist(buildSongItems(1, { keyOverride: 3 })),
      ENGLISH_LABELS,
    );

    expect(selectTexts('.title, .key', html)).toEqual(['Rain Road', 'Bb']);
  });

  test.each([
    [5, 40],
    [60, 14],
    [500, 4],
  ])('fits %i songs on the page in type of at least %i points', (songCount, minFontPoints) => {
    const { columns, fontPoints } = layOutItems(buildSongItems(songCount));

    const rowCount = Math.max(...columns.map((rows) => rows.length));
    expect(Math.round(rowCount * SONG_HEIGHT * fontPoints)).toBeLessThanOrEqual(listHeight);
    expect(fontPoints).toBeGreaterThanOrEqual(minFontPoints);
  });

  test('never ends a column with a heading', () => {
    const { columns } = layOutItems([
      ...buildSongItems(15),
      { kind: 'heading', title: 'Set 2' },
      ...buildSongItems(16),
    ]);

    expect(columns.map((rows) => rows.at(-1)?.kind)).toEqual(['song', 'song']);
  });
});

test.each([formatSetlistAsFloorHtml, formatSetlistAsSheetsHtml])(
  "%p keeps users' text as text",
  (formatSetlist) => {
    const text = '</title><img src="x"> &amp;';
    const song = buildSong({
      title: text,
      artistName: text,
      body: `[${text}]\n{c: ${text}}\n[G]${text}\n${text}\nE|--0--| ${text}`,
    });
    const items = [{ kind: 'heading', title: text }, ...buildSongItems(1, { song, note: text })] as const;

    const html = formatSetlist({ name: text, subtitle: text, notes: text, items }, ENGLISH_LABELS);

    expect(html).not.toContain('<img');
    expect(selectTexts('h1', html)[0]).toBe(text);
  },
);

test.each([
  ['floor', formatSetlistAsFloorHtml, '.notes'],
  ['sheets', formatSetlistAsSheetsHtml, '.note'],
])('the %s document shows the lineup as text', (_title, formatHtml, selector) => {
  const lineup = { title: 'Lineup', lines: ['Ana (Guitar)', '<b>Bia'] };

  const html = formatHtml({ ...buildSetlist(buildSongItems(1)), notes: null, lineup }, ENGLISH_LABELS);

  expect(selectTexts(selector, html)).toEqual(['Lineup: Ana (Guitar), <b>Bia']);
});
