import { listShapeDefinitions, parseSheet } from '@setlist/chords';
import { EMPTY_SONG_FIELDS } from '@setlist/protocol';

import { formatSongAsHtml } from './song-html.ts';

function printSong(body, view = {}, instrument = 'guitar') {
  const definitions = listShapeDefinitions(parseSheet(body));
  const diagrams = {
    instrument,
    dialect: 'international',
    definitions,
    pickedShapes: {},
    isLeftHanded: false,
  };
  const song = { ...EMPTY_SONG_FIELDS, title: 'Rain Road', originalKey: 'G', body };
  return formatSongAsHtml(song, { diagrams, ...view }, { key: 'Key' });
}

function listCaptions(html) {
  return [...html.matchAll(/<figcaption[^>]*>(.*?)</g)].map((match) => match[1]);
}

test.each(['guitar', 'piano'])('prints one %s diagram for each chord, as transposed', (instrument) => {
  expect(listCaptions(printSong('G D G Em', { transpose: 2 }, instrument))).toEqual(['A', 'E', 'F#m']);
});

test('prints the shape that the sheet defines', () => {
  expect(printSong('D = x57775\n\n[D]Rain')).toMatch(/<text x="[\d.]+" y="[\d.]+">5</);
});

test.each([{ diagrams: undefined }, { notation: 'degrees' }])('prints no diagram with %j', (view) => {
  expect(listCaptions(printSong('G D', view))).toEqual([]);
});
