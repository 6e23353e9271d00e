import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import {
  EMPTY_SONG_FIELDS,
  eraseSong,
  mutationSchema,
  replayMutations,
  type MutationInput,
} from '../index.ts';

const author = { userId: randomUUID(), displayName: 'Ana' };
const [setlistId, bandId, songId, first, second, third, unknown] = Array.from({ length: 7 }, () =>
  randomUUID(),
);

const buildMutations = (inputs: MutationInput[]) =>
  inputs.map((input) => mutationSchema.parse({ ...input, id: randomUUID(), createdAt: 1 }));
const buildItem = (id: string) => ({ id, kind: 'song', songId, keyOverride: 0, note: null }) as const;

describe('setlist', () => {
  const setlist = replayMutations(
    'setlist',
    undefined,
    buildMutations([
      {
        name: 'createSetlist',
        setlistId,
        bandId: null,
        fields: { name: 'Show', kind: 'show', date: null, notes: null },
      },
      { name: 'addSetlistItems', setlistId, afterItemId: null, items: [first, second].map(buildItem) },
    ]),
    author,
  );
  const getItems = (...inputs: MutationInput[]) =>
    replayMutations('setlist', setlist, buildMutations(inputs), author)!.items;
  const getItemIds = (...inputs: MutationInput[]) => getItems(...inputs).map((item) => item.id);

  test.each([
    ['at the start', null, [third, first, second]],
    ['after an item', first, [first, third, second]],
    ['at the end when afterItemId is gone', unknown, [first, second, third]],
  ])('an item is inserted %s', (_, afterItemId, expectedIds) => {
    expect(
      getItemIds({ name: 'addSetlistItems', setlistId, afterItemId, items: [buildItem(third)] }),
    ).toEqual(expectedIds);
  });

  test('inserting an existing item changes nothing', () => {
    expect(
      getItemIds({ name: 'addSetlistItems', setlistId, afterItemId: null, items: [buildItem(second)] }),
    ).toEqual([first, second]);
  });

  test.each([
    ['another item', second, [second, first]],
    ['itself', first, [first, second]],
    ['an item that is gone', unknown, [first, second]],
  ])('moving an item after %s', (_, afterItemId, expectedIds) => {
    expect(getItemIds({ name: 'moveSetlistItem', setlistId, itemId: first, afterItemId })).toEqual(
      expectedIds,
    );
  });

  test('moves never lose or duplicate an item', () => {
    const itemId = fc.constantFrom(first, second, unknown);
    const move = fc
      .record({ itemId, afterItemId: fc.option(itemId) })
      .map((ids) => ({ name: 'moveSetlistItem', setlistId, ...ids }) as const);

    fc.assert(
      fc.property(fc.array(move), (moves) => {
        expect(getItemIds(...moves).sort()).toEqual([first, second].sort());
      }),
      { seed: 1 },
    );
  });

  test('a song item ignores the fields of a heading', () => {
    const changes = { title: { value: 'Break', base: null }, keyOverride: { value: 2, base: 0 } };

    expect(getItems({ name: 'updateSetlistItem', setlistId, itemId: first, changes })[0]).toEqual({
      ...buildItem(first),
      keyOverride: 2,
      isKeyManual: true,
    });
  });
});

describe('repertoire entry', () => {
  const entry = { bandId, songId, addedBy: null, addedAt: 0, score: 3, ownVote: 1 } as const;
  const getEntry = (...inputs: MutationInput[]) =>
    replayMutations('repertoireEntry', entry, buildMutations(inputs), author);
  const downvote = { name: 'setVote', bandId, songId, value: -1 } as const;

  test('a vote replaces the previous own vote in the score', () => {
    expect(getEntry(downvote)).toMatchObject({ score: 1, ownVote: -1 });
  });

  test('a replayed vote counts once', () => {
    expect(getEntry(downvote, downvote)).toEqual(getEntry(downvote));
  });

  test('adding an existing entry keeps its votes', () => {
    expect(getEntry({ name: 'addRepertoireEntry', bandId, songId })).toEqual(entry);
  });
});

describe('song', () => {
  const fields = { ...EMPTY_SONG_FIELDS, title: 'Rain Road', body: 'G C', tags: ['folk'] };
  const deletedSong = replayMutations(
    'song',
    undefined,
    buildMutations([
      { name: 'createSong', songId, source: 'paste', fields },
      { name: 'deleteSong', songId },
    ]),
    author,
  )!;
  const restoration = buildMutations([{ name: 'restoreSong', songId }]);

  test('a deleted song is restored whole', () => {
    expect(replayMutations('song', deletedSong, restoration, author)).toMatchObject({
      ...fields,
      deletedAt: null,
    });
  });

  test('an erased song has no content', () => {
    expect(eraseSong(deletedSong)).toMatchObject(EMPTY_SONG_FIELDS);
  });

  test('an erased song cannot be restored', () => {
    expect(replayMutations('song', eraseSong(deletedSong), restoration, author)).toMatchObject({
      deletedAt: 1,
    });
  });
});
