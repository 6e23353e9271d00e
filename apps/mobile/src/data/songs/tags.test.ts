import { LIMITS } from '@setlist/protocol';

import { addTags, buildTagEdit, getCommonTags } from './tags.ts';

const MAXIMUM_TAGS = Array.from({ length: LIMITS.tagsPerSong }, (_, index) => `tag ${index}`);

test('addTags trims new tags and skips blank and repeated ones', () => {
  expect(addTags(['Forró'], ['forro', ' Rock ', ' ', 'ROCK'])).toEqual(['Forró', 'Rock']);
});

test('addTags stops at the limit per song', () => {
  expect(addTags(MAXIMUM_TAGS, ['Rock'])).toEqual(MAXIMUM_TAGS);
});

test('getCommonTags returns the tags of every song, ignoring case', () => {
  const songs = [
    { id: '1', tags: ['Rock', 'Slow'] },
    { id: '2', tags: ['rock'] },
  ];

  expect(getCommonTags(songs)).toEqual(['Rock']);
});

describe('buildTagEdit', () => {
  test('replaces the initial tags and keeps the others', () => {
    const { mutations } = buildTagEdit([{ id: '1', tags: ['Rock', 'Slow'] }], ['Rock'], ['Pop']);

    expect(mutations).toEqual([
      {
        name: 'updateSong',
        songId: '1',
        changes: { tags: { value: ['Slow', 'Pop'], base: ['Rock', 'Slow'] } },
      },
    ]);
  });

  test('changes the spelling of a tag that was typed again', () => {
    const { mutations } = buildTagEdit([{ id: '1', tags: ['forro'] }], ['forro'], ['Forró']);

    expect(mutations).toMatchObject([{ changes: { tags: { value: ['Forró'] } } }]);
  });

  test('skips a song that already has the tags', () => {
    expect(buildTagEdit([{ id: '1', tags: ['Pop'] }], [], ['Pop']).mutations).toEqual([]);
  });

  test('counts the songs that would exceed the limit', () => {
    const songs = [
      { id: '1', tags: MAXIMUM_TAGS },
      { id: '2', tags: [] },
    ];

    expect(buildTagEdit(songs, [], ['Pop']).overflowCount).toBe(1);
  });
});
