import { findListIndex, listPaneRoutes, removeReplacedRoutes } from './pane-routes.ts';

const tabs = { name: '(tabs)' };
const song = { name: 'songs/[songId]/index', params: { songId: 'a' } };
const otherSong = { name: 'songs/[songId]/index', params: { songId: 'b' } };
const setlist = { name: 'setlists/[setlistId]/index', params: { setlistId: 'c' } };
const setlistSong = { name: 'songs/[songId]/index', params: { songId: 'a', setlistId: 'c' } };
const band = { name: 'bands/[bandId]/index', params: { bandId: 'd' } };
const otherBand = { name: 'bands/[bandId]/index', params: { bandId: 'e' } };
const repertoire = { name: 'bands/[bandId]/repertoire', params: { bandId: 'd' } };
const artists = { name: 'artists/index' };
const pedal = { name: 'settings/pedal' };
const licenses = { name: 'settings/licenses/index' };
const license = { name: 'settings/licenses/[index]' };
const paste = { name: 'import/paste' };

describe('removeReplacedRoutes', () => {
  test.each([
    ['a song replaces the selected song', [tabs, song, otherSong], [tabs, otherSong]],
    ['a song of the Library replaces a setlist', [tabs, setlist, song], [tabs, song]],
    ['a band replaces a band and its screens', [tabs, band, repertoire, otherBand], [tabs, otherBand]],
    ['a settings screen replaces another', [tabs, licenses, license, pedal], [tabs, pedal]],
  ])('%s', (_title, routes, expectedRoutes) => {
    expect(removeReplacedRoutes(routes)).toEqual(expectedRoutes);
  });

  test.each([
    ['a setlist stays under its song', [tabs, setlist, setlistSong]],
    ['a band stays under its repertoire', [tabs, band, repertoire]],
    ['a settings screen stays under its own screen', [tabs, licenses, license]],
    ['a route above a full-screen route replaces nothing', [tabs, song, paste, otherSong]],
  ])('%s', (_title, routes) => {
    expect(removeReplacedRoutes(routes)).toEqual(routes);
  });
});

test.each([
  ['the tabs, beside a song', [tabs, song], 0],
  ['the tabs, beside a repertoire', [tabs, band, repertoire], 0],
  ['a setlist, beside its song', [tabs, setlist, setlistSong], 1],
  ['a repertoire, beside its song', [tabs, band, repertoire, song], 2],
  ['the artists, with nothing selected', [tabs, artists], 1],
])('the list pane shows %s', (_title, routes, expectedIndex) => {
  expect(findListIndex(routes)).toBe(expectedIndex);
});

test('panes show no route above a full-screen route', () => {
  expect(listPaneRoutes([tabs, song, paste, otherSong])).toEqual([tabs, song]);
});
