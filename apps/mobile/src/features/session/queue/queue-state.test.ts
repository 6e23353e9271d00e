import { buildHeadingItem } from '../../../../test/builders.ts';
import {
  buildQueueSong,
  buildRequest,
  groupHeadings,
  listCountedIds,
  type QueueItem,
} from '../../../data/session/queue-items.ts';
import {
  createQueueState,
  getAdjacentItem,
  getCurrentPosition,
  reduceQueue,
  type QueueAction,
} from './queue-state.ts';

const [first, second, third, fourth] = [1, 2, 3, 4].map((number) =>
  buildQueueSong(`song-${number}`, { id: `item-${number}`, title: `Song ${number}` }),
);

function runActions(...actions: QueueAction[]) {
  return actions.reduce(reduceQueue, createQueueState([first, second, third]));
}

function buildShowAction(item: QueueItem): QueueAction {
  return { type: 'showItem', item };
}

function buildUpdateAction(sourceItems: QueueItem[], preservesOrder = false): QueueAction {
  return { type: 'updateSource', sourceItems, preservesOrder };
}

test('a session starts at the first song, after any heading', () => {
  expect(createQueueState(groupHeadings([buildHeadingItem(), first])).currentItem).toBe(first);
});

test('consecutive headings share one item', () => {
  const items = groupHeadings([first, buildHeadingItem(), buildHeadingItem(), second]);

  expect(items.map(({ kind }) => kind)).toEqual(['song', 'headings', 'song']);
});

test('headings and requests are not counted', () => {
  const items = groupHeadings([first, buildHeadingItem(), buildRequest('song-9'), second]);

  expect(listCountedIds(items)).toEqual([first.id, second.id]);
});

describe('a change of the source', () => {
  const transposedFirst = { ...first, semitones: 2 };

  test('leaves the current item as it was', () => {
    expect(runActions(buildUpdateAction([transposedFirst, second])).currentItem).toBe(first);
  });

  test('reaches an item once it has left the screen', () => {
    const state = runActions(buildUpdateAction([transposedFirst, second]), buildShowAction(second));

    expect(state.items).toEqual([transposedFirst, second]);
  });

  test('keeps the pager slot of a moved current item', () => {
    const state = runActions(buildUpdateAction([third, second, first]));

    expect(state).toMatchObject({ items: [third, second, first], currentItem: first, slotIndex: 0 });
  });

  test('keeps a removed current item after its last remaining predecessor', () => {
    const state = runActions(buildShowAction(third), buildUpdateAction([first, fourth]));

    expect(state.items).toEqual([first, third, fourth]);
  });

  test('keeps the order of a rehearsal and appends new songs', () => {
    const state = runActions(buildUpdateAction([fourth, third, second, first], true));

    expect(state.items).toEqual([first, second, third, fourth]);
  });
});

describe('a request', () => {
  const request = buildRequest('song-9');

  test('lies between the interrupted song and the next one', () => {
    const state = runActions(buildShowAction(second), buildShowAction(request));

    expect([getAdjacentItem(state, -1), getAdjacentItem(state, 1)]).toEqual([second, third]);
  });

  test('leaves the queue with the screen', () => {
    expect(runActions(buildShowAction(request), buildShowAction(second)).items).toEqual([
      first,
      second,
      third,
    ]);
  });

  test('replaces the previous request', () => {
    const state = runActions(buildShowAction(buildRequest('song-8')), buildShowAction(request));

    expect(state.items).toEqual([first, request, second, third]);
  });
});

describe('a temporary key', () => {
  const keyChange: QueueAction = { type: 'changeKey', semitones: -2 };

  test('does not apply to the next song', () => {
    expect(getCurrentPosition(runActions(keyChange, buildShowAction(second))).semitones).toBe(0);
  });

  test('still applies on a return to its song', () => {
    const state = runActions(keyChange, buildShowAction(second), buildShowAction(first));

    expect(getCurrentPosition(state).semitones).toBe(-2);
  });

  test('is the same key after its song was rewritten', () => {
    const rewritten = { ...first, rewriteSemitones: 2 };
    const rewrite: QueueAction = {
      type: 'updateSource',
      sourceItems: [rewritten, second],
      preservesOrder: false,
    };

    const state = runActions(keyChange, buildShowAction(second), rewrite, buildShowAction(rewritten));

    expect(getCurrentPosition(state).semitones).toBe(-4);
  });
});

describe('a position', () => {
  const reprise = { ...first, id: 'reprise' };
  const [breakHeading, setHeading] = [buildHeadingItem(), buildHeadingItem()];
  const items = groupHeadings([first, breakHeading, setHeading, second, reprise]);

  test.each([
    ['a reprise by its item id', reprise.id, first.songId, reprise.id],
    ['an unknown item by its song id', 'unknown', second.songId, second.id],
    ['an unknown song to a request', 'unknown', 'song-9', 'request:song-9'],
    ['a requested song of the queue to a request', null, second.songId, 'request:song-2'],
    ['any heading of a group to the group', setHeading.id, null, breakHeading.id],
    ['an unknown heading to the current item', 'unknown', null, first.id],
  ])('resolves %s', (_description, itemId, songId, expectedId) => {
    expect(createQueueState(items, { itemId, songId, semitones: 0 }).currentItem.id).toBe(expectedId);
  });
});
