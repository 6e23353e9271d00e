import { listChords, parseSheet } from '@setlist/chords';
import { EMPTY_SONG_FIELDS, songFieldsSchema } from '@setlist/protocol';

import { SAMPLE_SONGS } from './sample-songs.ts';

test.each(Object.values(SAMPLE_SONGS).flat())('$title is a valid song with chords', (song) => {
  const { body } = songFieldsSchema.parse({ ...EMPTY_SONG_FIELDS, ...song });

  expect(listChords(parseSheet(body)).length).toBeGreaterThan(2);
});
