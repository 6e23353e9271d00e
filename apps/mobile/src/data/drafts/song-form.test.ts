import { LIMITS } from '@setlist/protocol';

import { buildFormValues, songFormSchema, type SongFormValues } from './song-form.ts';

function parseForm(values: Partial<SongFormValues>) {
  return songFormSchema.safeParse({ ...buildFormValues({ title: 'Rain Road' }), ...values });
}

test('a song passes through the form unchanged', () => {
  const song = {
    title: 'Rain Road',
    artistId: null,
    artistName: 'The Lanterns',
    body: '  G\nWalking ',
    originalKey: 'Bb',
    writtenCapoFret: 3,
    bpm: 92,
    durationSeconds: 185,
    timeSignature: '6/8',
    tags: ['Acoustic'],
    referenceUrl: 'https://example.com/rain',
    pages: [],
    sectionOrder: ['Verse', 'Chorus', 'Chorus'],
  };

  expect(songFormSchema.parse(buildFormValues(song))).toEqual(song);
});

test('blank optional fields are null', () => {
  expect(parseForm({ bpm: ' ' }).data).toMatchObject({
    bpm: null,
    durationSeconds: null,
    referenceUrl: null,
  });
});

test('a link typed without a scheme gets https', () => {
  expect(parseForm({ referenceUrl: 'example.com/rain' }).data?.referenceUrl).toBe('https://example.com/rain');
});

test.each<[keyof SongFormValues, string, unknown]>([
  ['title', 'blank', '  '],
  ['bpm', 'too slow', '19'],
  ['bpm', 'a fraction', '92.5'],
  ['duration', 'a fraction', { minutes: '3.45', seconds: '' }],
  ['duration', 'too long', { minutes: '361', seconds: '' }],
  ['referenceUrl', 'not http', 'javascript:alert(1)'],
  ['body', 'too long', 'a'.repeat(LIMITS.songBodyLength + 1)],
])('%s is invalid when it is %s', (fieldName, _description, value) => {
  expect(parseForm({ [fieldName]: value }).error?.issues.map(({ path }) => path)).toEqual([[fieldName]]);
});
