import {
  applySongChanges,
  buildSongChanges,
  EMPTY_SONG_FIELDS,
  hashSheet,
  songChangesSchema,
} from './index.ts';

const base = { ...EMPTY_SONG_FIELDS, title: 'Rain Road', body: 'G C', originalKey: 'G', tags: ['folk'] };

test('only changed fields are sent, each with its base', () => {
  expect(buildSongChanges(base, { ...base, bpm: 92, tags: ['folk'] })).toEqual({
    bpm: { value: 92, base: null },
  });
});

test('a key change sends the whole sheet with its base', () => {
  expect(buildSongChanges(base, { originalKey: 'Em' })).toEqual({
    sheet: {
      value: { body: 'G C', originalKey: 'Em', writtenCapoFret: 0 },
      base: hashSheet(base),
      baseSheet: { body: 'G C', originalKey: 'G', writtenCapoFret: 0 },
    },
  });
});

test('applying the changes to the base gives the edited song', () => {
  const edited = { ...base, title: 'Slow River', body: 'D A', originalKey: null };

  expect(applySongChanges(base, buildSongChanges(base, edited))).toEqual(edited);
});

test('a change to a field that users cannot edit is invalid', () => {
  expect(songChangesSchema.safeParse({ ownerId: { value: 'other', base: null } }).success).toBe(false);
});
