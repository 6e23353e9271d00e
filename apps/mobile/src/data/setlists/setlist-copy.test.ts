import { buildBand, buildSetlist, buildSong, buildSongItem, OTHER_USER_ID } from '../../../test/builders.ts';
import { copySetlistContent, fitName, getRepeatDate } from './setlist-copy.ts';

const band = buildBand();
const song = buildSong();
const performer = { guestName: null, part: null, attendance: 'accepted' } as const;
const source = {
  ...buildSetlist({ bandId: band.id }),
  updatedAt: 0,
  band,
  lineup: [
    { ...performer, id: OTHER_USER_ID, part: 'Bass' },
    { ...performer, id: 'guest', guestName: 'Davi' },
    { ...performer, id: 'former member' },
  ],
  items: [{ ...buildSongItem(song, { singerId: OTHER_USER_ID, keyOverride: 2 }), song, isRemoved: false }],
};
const options = { includesSongs: true, createId: () => 'copy' };

test('a copy has the lineup without answers or former members', () => {
  expect(copySetlistContent(source, { ...options, bandId: band.id }).lineup).toEqual([
    { id: OTHER_USER_ID, isListed: true, part: 'Bass' },
    { id: 'guest', isListed: true, guestName: 'Davi' },
  ]);
});

test('a copy outside the band has its guests and keys, and none of its members', () => {
  expect(copySetlistContent(source, { ...options, bandId: null })).toMatchObject({
    lineup: [{ id: 'guest' }],
    items: [{ singerId: null, keyOverride: 2 }],
  });
});

test.each([
  ['an upcoming date', '2030-06-16', '2030-06-23'],
  ['today', '2030-06-12', '2030-06-19'],
  ['a week ago', '2030-06-05', '2030-06-12'],
  ['a date weeks ago', '2030-05-05', '2030-06-16'],
  ['no date', null, '2030-06-19'],
])('the repeat of %s has its weekday and has not passed', (_title, date, expectedDate) => {
  expect(getRepeatDate(date, '2030-06-12')).toBe(expectedDate);
});

test.each([
  ['Show', 'Show (copy)'],
  ['Sunday morning', 'Sunda (copy)'],
  ['Show🎸', 'Show (copy)'],
])('the copy of %s has a name that fits', (name, expectedName) => {
  expect(fitName(name, (text) => `${text} (copy)`, 12)).toBe(expectedName);
});
