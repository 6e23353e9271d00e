import { MAX_QUEUE_WINDOW_LENGTH } from '@setlist/protocol';

import { buildHeadingItem } from '../../../../test/builders.ts';
import { FIRST_ITEM, QUEUE_ITEMS, SECOND_ITEM, THIRD_ITEM } from '../../../../test/stage-builders.ts';
import {
  buildQueueSong,
  buildRequest,
  findUpcomingSongItem,
  groupHeadings,
  type QueueItem,
} from '../../../data/session/queue-items.ts';
import {
  createQueueState,
  getAdjacentItem,
  getCurrentPosition,
  getItemPosition,
  getQueueWindow,
  reduceQueue,
  type QueueAction,
  type QueueState,
} from './queue-state.ts';

const REQUEST = buildRequest('song-9');

function startAt(items: QueueItem[], item: QueueItem, ...actions: QueueAction[]) {
  return actions.reduce(reduceQueue, createQueueState(items, getItemPosition(item)));
}

function listIds({ items }: QueueState) {
  return items.map(({ id }) => id);
}

describe('the position of a request', () => {
  test('restores its neighbours in another queue', () => {
    const leader = startAt(QUEUE_ITEMS, SECOND_ITEM, { type: 'showItem', item: REQUEST });

    const follower = createQueueState(QUEUE_ITEMS, getCurrentPosition(leader));

    expect([getAdjacentItem(follower, -1), getAdjacentItem(follower, 1)]).toEqual([SECOND_ITEM, THIRD_ITEM]);
  });

  test('follows the last heading of a group', () => {
    const headings = [buildHeadingItem(), buildHeadingItem()];
    const items = groupHeadings([FIRST_ITEM, ...headings, SECOND_ITEM]);

    const state = startAt(items, items[1], { type: 'showItem', item: REQUEST });

    expect(getCurrentPosition(state).afterItemId).toBe(headings[1].id);
  });
});

test.each([
  [0, -2],
  [3, 1],
])('a shift of %i in a sheet that was then rewritten 2 higher is %i', (semitones, expected) => {
  const position = { ...getItemPosition(FIRST_ITEM), semitones, rewriteSemitones: 0 };

  const state = createQueueState([{ ...FIRST_ITEM, rewriteSemitones: 2 }], position);

  expect(getCurrentPosition(state).semitones).toBe(expected);
});

describe("a leader's queue window", () => {
  const songs = Array.from({ length: 200 }, (_, index) => buildQueueSong(`song-${index}`, {}));

  function followReversedQueue(items: QueueItem[], item: QueueItem) {
    const queueWindow = getQueueWindow(startAt(items, item));
    return startAt([...items].reverse(), item, { type: 'applyQueueWindow', queueWindow });
  }

  test('orders the whole of a short queue', () => {
    const items = songs.slice(0, MAX_QUEUE_WINDOW_LENGTH);

    expect(followReversedQueue(items, items[70]).items).toEqual(items);
  });

  test.each([1, 120, 198])('gives item %i of a long queue its index and its neighbours', (index) => {
    const { items } = followReversedQueue(songs, songs[index]);

    expect(items.slice(index - 1, index + 2)).toEqual(songs.slice(index - 1, index + 2));
  });
});

describe('a request that becomes an item', () => {
  const showRequest: QueueAction = { type: 'showItem', item: REQUEST };
  const convertRequest: QueueAction = { type: 'convertRequest', itemId: 'added' };
  const sourceItems = [FIRST_ITEM, SECOND_ITEM, buildQueueSong('song-9', { id: 'added' }), THIRD_ITEM];
  const updateSource: QueueAction = { type: 'updateSource', sourceItems, preservesOrder: false };

  test.each([
    ['before', [convertRequest, updateSource]],
    ['after', [updateSource, convertRequest]],
  ])('%s the source has it is in the queue once', (_description, actions) => {
    expect(listIds(startAt(QUEUE_ITEMS, SECOND_ITEM, showRequest, ...actions))).toEqual(
      sourceItems.map(({ id }) => id),
    );
  });
});

test('a search finds the reprise of a song that was already played', () => {
  const reprise = { ...FIRST_ITEM, id: 'reprise' };

  expect(findUpcomingSongItem([...QUEUE_ITEMS, reprise], SECOND_ITEM, FIRST_ITEM.songId)).toBe(reprise);
});
