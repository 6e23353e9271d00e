import { buildHeadingItem, buildSong, buildSongItem } from '../../../test/builders.ts';
import { getSetTiming } from './setlist-timing.ts';

test('the lengths of the sets add up to the rounded total', () => {
  const song = buildSong({ durationSeconds: 210 });
  const set = [buildHeadingItem(), { ...buildSongItem(song), song, isRemoved: false }];
  const items = [...set, ...set];

  expect([1, 3].map((index) => getSetTiming(items, index).durationSeconds / 60)).toEqual([4, 3]);
});
