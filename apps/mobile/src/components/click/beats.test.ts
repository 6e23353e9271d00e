import { countBeatsPerBar, getBeatIntensity, getBeatPosition } from './beats.ts';

test.each([
  [null, 4],
  ['3/4', 3],
  ['3/8', 3],
  ['6/4', 6],
  ['6/8', 2],
  ['7/8', 7],
  ['12/8', 4],
])('time signature %s has %i beats', (timeSignature, expectedCount) => {
  expect(countBeatsPerBar(timeSignature)).toBe(expectedCount);
});

test('after an hour at 97 BPM the pulse is exactly on beat 5,821', () => {
  expect(getBeatPosition(60 * 60_000, 97, 7)).toBe(5820 % 7);
});

test('only the light of the current beat is on', () => {
  expect([0, 1, 2, 3].map((beatIndex) => getBeatIntensity(2, beatIndex))).toEqual([0, 0, 1, 0]);
});
