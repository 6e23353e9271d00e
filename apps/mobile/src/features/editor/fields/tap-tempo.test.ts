import { addTap, getTappedBpm } from './tap-tempo.ts';

function getBpmAfterTaps(tapTimes: number[]) {
  return getTappedBpm(tapTimes.reduce<number[]>((series, tapTime) => addTap(series, tapTime), []));
}

test('one tap gives no tempo', () => {
  expect(getBpmAfterTaps([0])).toBeUndefined();
});

test('uneven taps give their mean tempo', () => {
  expect(getBpmAfterTaps([0, 480, 1030, 1500])).toBe(120);
});

test('a long pause starts a new series', () => {
  expect(getBpmAfterTaps([0, 500, 10_000, 11_000])).toBe(60);
});

test('taps faster than the limit give the limit', () => {
  expect(getBpmAfterTaps([0, 0])).toBe(300);
});
