import { buildHeadingItem, buildSong, buildSongItem } from '../../../../test/builders.ts';
import { getNextSetNumber, headingFormSchema } from './heading-form.ts';

test.each([
  ['15', 900],
  [' 360 ', 21_600],
  ['', null],
  ['0', null],
])('minutes "%s" become durationSeconds %s', (minutes, expected) => {
  expect(headingFormSchema.parse({ title: 'Break', minutes }).durationSeconds).toBe(expected);
});

test.each(['361', '-5', '1,5', 'ten'])('minutes "%s" are rejected', (minutes) => {
  expect(headingFormSchema.safeParse({ title: 'Break', minutes }).success).toBe(false);
});

describe('getNextSetNumber', () => {
  const song = { ...buildSongItem(buildSong()), song: null, isRemoved: false };
  const setHeading = buildHeadingItem();
  const breakHeading = buildHeadingItem({ durationSeconds: 900 });

  test.each([
    ['no items', 1, []],
    ['songs with no heading', 2, [song, song]],
    ['an empty set', 2, [setHeading]],
    ['a set and a break', 2, [setHeading, song, breakHeading]],
  ])('after %s it is %i', (_name, expected, items) => {
    expect(getNextSetNumber(items)).toBe(expected);
  });
});
