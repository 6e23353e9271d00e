import { buildDisplayLines, parseSheet } from '@setlist/chords';

import { layOutSheet } from '../../../components/chord-sheet/layout/lay-out-sheet.ts';
import { getLinePositionAtOffset } from '../../../components/chord-sheet/layout/sheet-position.ts';
import { advanceScroll, getPointsPerSecond, getScrollRate, START_DELAY_MS } from './auto-scroll.ts';
import { buildLayoutScale } from './line-scale.ts';

const BODY = Array(40).fill('[G]Walking down the [D]quiet road tonight').join('\n');

function layOutBody(fontSize: number) {
  return layOutSheet(buildDisplayLines(parseSheet(BODY)), { width: 350, fontSize, fontScale: 1 });
}

test.each([30, 60, 120])('a minute at %i frames a second scrolls the same distance', (frameRate) => {
  let state = { offset: 0, delayMs: 0 };

  for (let frameIndex = 0; frameIndex < 60 * frameRate; frameIndex++)
    state = advanceScroll(state, 1000 / frameRate, 5);

  expect(state.offset).toBeCloseTo(300);
});

test.each([12, 24, 40])('speed 4 scrolls 11 lines a minute at font size %i', (fontSize) => {
  const layout = layOutBody(fontSize);
  const dimensions = { ...buildLayoutScale(layout), maxOffset: layout.height };

  const pointsPerSecond = getPointsPerSecond({ kind: 'speed', speed: 4 }, dimensions);

  expect(getLinePositionAtOffset(layout, pointsPerSecond * 60)).toBeCloseTo(11, 0);
});

test('the offset does not advance during the delay', () => {
  expect(advanceScroll({ offset: 0, delayMs: 2000 }, 1500, 10)).toEqual({ offset: 0, delayMs: 500 });
});

test('a timed scroll reaches the end at 90% of the duration, start delay included', () => {
  const pointsPerSecond = getPointsPerSecond(getScrollRate(4, 200, true), {
    averageLineHeight: 50,
    maxOffset: 1234,
  });

  const { offset } = advanceScroll({ offset: 0, delayMs: START_DELAY_MS }, 180_000, pointsPerSecond);

  expect(offset).toBeCloseTo(1234);
});

test('a song with no duration scrolls by speed', () => {
  expect(getScrollRate(7, null, true)).toEqual({ kind: 'speed', speed: 7 });
});
