import { buildDisplayLines, convertSheetToDegrees, parseSheet, type DisplayLine } from '@setlist/chords';
import * as fc from 'fast-check';

import { buildLedSession, FIRST_ITEM, QUEUE_ITEMS } from '../../../../test/stage-builders.ts';
import { layOutSheet } from '../../../components/chord-sheet/layout/lay-out-sheet.ts';
import { findPageIndex } from '../../../components/chord-sheet/layout/paginate-sheet.ts';
import type { SheetLayout, SheetRow } from '../../../components/chord-sheet/layout/types.ts';
import { fitSheet } from '../pages/fit-sheet.ts';
import { getPageRange } from '../pages/page-range.ts';
import { buildLayoutScale } from '../scroll/line-scale.ts';
import {
  CONTENT_PADDING,
  getOffsetWithLineAtTop,
  getPageTurnOffset,
  getVisibleRange,
} from '../scroll/scroll-geometry.ts';
import { reduceStage } from '../state/reduce-stage.ts';
import { createStageState, getLineAnchor } from '../state/stage-state.ts';
import { hasLinesBelow, type LineRange } from './line-range.ts';

/** A row counts as visible with this many points of its line spacing outside the viewport. */
const ROW_MARGIN = 12;
const STAFF = [...'eBGDAE']
  .map((name) => `${name}|---0---2---|---3---2---0---|---0---2---3---2---|`)
  .join('\n');
const BLOCKS = {
  pair: (id: string) => `G        D\n${id} down the road`,
  wrappedPair: (id: string) =>
    `G        D/F#        Em\n${id} down the quiet road and under the falling rain tonight`,
  inline: (id: string) => `[G]${id} over the [D]hill`,
  verse: (id: string) => `\n[Verse]\nC\n${id} again`,
  solo: () => '\n[Solo]\nG D Em C\nG D C C\n',
  bars: () => '\n| G | D | Em | C | G | D | C | C | (2x)\n',
  tablature: () => `\n${STAFF}\n`,
};

const bodyArbitrary = fc
  .array(fc.constantFrom(...Object.values(BLOCKS)), { minLength: 1, maxLength: 50, size: 'max' })
  .map((blocks) =>
    [...blocks, BLOCKS.inline].map((buildBlock, index) => buildBlock(`Line${index}x`)).join('\n'),
  );

const screenArbitrary = fc.record({
  width: fc.integer({ min: 280, max: 1100 }),
  height: fc.integer({ min: 240, max: 1100 }),
  fontSize: fc.integer({ min: 12, max: 40 }),
  headerHeight: fc.constantFrom(0, 60),
  notation: fc.constantFrom('chords', 'degrees', 'lyrics'),
  isPaged: fc.boolean(),
});

type Screen = typeof screenArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A position is a page index or a scroll offset. `getSpan` returns the visible offsets of the layout. */
interface Device {
  layout: SheetLayout;
  findPosition: (linePosition: number) => number;
  turnPage: (position: number) => number | null;
  getRange: (position: number) => LineRange;
  getSpan: (position: number) => [number, number];
}

function buildPagedDevice(lines: DisplayLine[], screen: Screen): Device {
  const { layout, pages } = fitSheet(lines, {
    ...screen,
    minFontSize: screen.fontSize,
    maxFontSize: 40,
    fontScale: 1,
  });
  const getOffset = (rowIndex: number) => layout.rows[rowIndex]?.offset ?? layout.height;
  return {
    layout,
    findPosition: (linePosition) => findPageIndex(pages, linePosition),
    turnPage: (index) => (index + 1 < pages.length ? index + 1 : null),
    getRange: (index) => getPageRange(pages, index)!,
    getSpan: (index) => [
      getOffset(pages[index].columns[0].startIndex),
      getOffset(pages[index].columns.at(-1)!.endIndex),
    ],
  };
}

function buildScrollingDevice(
  lines: DisplayLine[],
  { width, height, fontSize, headerHeight }: Screen,
): Device {
  const layout = layOutSheet(lines, { width, fontSize, fontScale: 1 });
  const textOffset = CONTENT_PADDING.paddingTop + headerHeight;
  const maxOffset = Math.max(0, textOffset + layout.height + CONTENT_PADDING.paddingBottom - height);
  const geometry = { lineScale: buildLayoutScale(layout), textOffset, viewportHeight: height, maxOffset };
  return {
    layout,
    findPosition: (linePosition) => getOffsetWithLineAtTop(geometry, linePosition),
    turnPage: (offset) => getPageTurnOffset(geometry, offset, 1),
    getRange: (offset) => getVisibleRange(geometry, offset),
    getSpan: (offset) => [offset - textOffset, offset - textOffset + height],
  };
}

function buildDevice(body: string, screen: Screen): Device {
  const { notation } = screen;
  const lines = notation === 'degrees' ? convertSheetToDegrees(parseSheet(body), 'G') : parseSheet(body);
  return (screen.isPaged ? buildPagedDevice : buildScrollingDevice)(
    buildDisplayLines(lines, { notation }),
    screen,
  );
}

function getRowText({ content }: SheetRow) {
  return content.kind === 'segments' ? content.segments.map(({ text }) => text).join('') : '';
}

/** Returns the ids of the lyric lines whose rows all lie between the two offsets. */
function listVisibleIds({ rows }: SheetLayout, [top, bottom]: [number, number], margin = 0) {
  return rows.flatMap((row) => {
    const id = /Line\d+x/.exec(getRowText(row))?.[0];
    if (!id) return [];
    const lastRow = rows.findLast(({ sourceLineIndex }) => sourceLineIndex === row.sourceLineIndex)!;
    return row.offset + margin >= top && lastRow.offset + lastRow.height - margin <= bottom ? [id] : [];
  });
}

/** The leader pedals through the song. After each of their pages, the follower pedals while more is below. */
function playSong(body: string, leaderScreen: Screen, followerScreen: Screen) {
  const [leader, follower] = [buildDevice(body, leaderScreen), buildDevice(body, followerScreen)];
  const steps = [];
  let state = createStageState(QUEUE_ITEMS, { role: { kind: 'follower' } });
  for (
    let leaderPosition: number | null = 0;
    leaderPosition !== null;
    leaderPosition = leader.turnPage(leaderPosition)
  ) {
    const range = leader.getRange(leaderPosition);
    const ledSession = buildLedSession(FIRST_ITEM, { linePosition: range.start, endLinePosition: range.end });
    state = reduceStage(state, { type: 'updateLedSession', ledSession, visibleRange: null });
    let position = follower.findPosition(getLineAnchor(state, FIRST_ITEM).linePosition);
    const [top] = follower.getSpan(position);
    while (hasLinesBelow(follower.getRange(position), range)) {
      const nextPosition = follower.turnPage(position);
      if (nextPosition === null) throw new Error(`more is below position ${position}, which is the last`);
      position = nextPosition;
      state = reduceStage(state, { type: 'scrollManually', range: follower.getRange(position) });
    }
    steps.push({
      leaderIds: listVisibleIds(leader.layout, leader.getSpan(leaderPosition)),
      followerIds: listVisibleIds(follower.layout, [top, follower.getSpan(position)[1]], ROW_MARGIN),
      detachment: state.detachment,
    });
  }
  return steps;
}

function assertEveryStep(checkStep: (step: ReturnType<typeof playSong>[number]) => void) {
  fc.assert(
    fc.property(bodyArbitrary, screenArbitrary, screenArbitrary, (body, leaderScreen, followerScreen) =>
      playSong(body, leaderScreen, followerScreen).forEach(checkStep),
    ),
    { seed: 1, numRuns: 200 },
  );
}

test('a follower who pedals while more is below sees every line that the leader sees', () => {
  assertEveryStep(({ leaderIds, followerIds }) =>
    expect(leaderIds.filter((id) => !followerIds.includes(id))).toEqual([]),
  );
});

test('a follower who pedals while more is below never stops following', () => {
  assertEveryStep(({ detachment }) => expect(detachment).toBeUndefined());
});
