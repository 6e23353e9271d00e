import { buildDisplayLines, parseSheet } from '@setlist/chords';

import { fitSheet, type FitOptions } from './fit-sheet.ts';

const TABLET = { width: 1100, height: 660, headerHeight: 0, minFontSize: 18, maxFontSize: 40, fontScale: 1 };
const VERSE = `[Verse]${'\n[G]Walking down the [D]quiet road'.repeat(4)}\n\n`;

function fitBody(body: string, options: Partial<FitOptions> = {}) {
  return fitSheet(buildDisplayLines(parseSheet(body)), { ...TABLET, ...options });
}

test('one verse has one column at the largest size', () => {
  expect(fitBody(VERSE)).toMatchObject({ columnCount: 1, layout: { fontSize: 40 } });
});

test('six verses share one page, above the smallest size', () => {
  const { pages, layout } = fitBody(VERSE.repeat(6));

  expect(pages).toHaveLength(1);
  expect(layout.fontSize).toBeGreaterThan(TABLET.minFontSize);
});

test('a slightly smaller size keeps the sections whole', () => {
  const { pages, layout } = fitBody(VERSE.repeat(5));

  expect(pages[0].columns.filter(({ startIndex }) => !layout.rows[startIndex].isSectionStart)).toEqual([]);
});

test('a song that does not fit at minFontSize turns pages', () => {
  const { pages, layout } = fitBody(VERSE.repeat(6), { minFontSize: 30 });

  expect(pages).toHaveLength(2);
  expect(layout.fontSize).toBeGreaterThanOrEqual(30);
});

test('a wide bar of tablature is shown whole', () => {
  const { layout } = fitBody(`e|${'--3-'.repeat(60)}|\nB|${'--0-'.repeat(60)}|`);

  expect(layout.rows.filter(({ content }) => content.kind !== 'tablature' || content.isWiderThanRow)).toEqual(
    [],
  );
});

test('a very long sheet has all its rows, at minFontSize', () => {
  const { pages, layout } = fitBody(VERSE.repeat(300));

  expect(layout.fontSize).toBe(TABLET.minFontSize);
  expect(pages.at(-1)?.columns.at(-1)?.endIndex).toBe(300 * 6 - 1);
});
