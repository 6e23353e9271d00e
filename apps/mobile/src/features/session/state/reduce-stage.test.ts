import { buildHeadingItem, buildSong } from '../../../../test/builders.ts';
import {
  buildLedSession,
  FIRST_ITEM,
  QUEUE_ITEMS,
  SECOND_ITEM,
  THIRD_ITEM,
} from '../../../../test/stage-builders.ts';
import { groupHeadings, type QueueItem } from '../../../data/session/queue-items.ts';
import type { SongRow } from '../../../database/view-tables.ts';
import { SOLO_ROLE } from '../follow/session-role.ts';
import { getCurrentPosition } from '../queue/queue-state.ts';
import { reduceStage, type StageAction } from './reduce-stage.ts';
import { createStageState } from './stage-state.ts';

const song = buildSong() as unknown as SongRow;
const LOAD_SONG: StageAction = { type: 'loadSong', itemId: FIRST_ITEM.id, song };
const TOGGLE_SCROLL: StageAction = { type: 'toggleAutoScroll' };

function runActions(...actions: StageAction[]) {
  return actions.reduce(reduceStage, createStageState(QUEUE_ITEMS, { role: SOLO_ROLE }));
}

function runAsFollower(...actions: StageAction[]) {
  return runActions({ type: 'setRole', role: { kind: 'follower' } }, moveLeader(FIRST_ITEM), ...actions);
}

function showItem(item: QueueItem): StageAction {
  return { type: 'showItem', item };
}

function moveLeader(item: QueueItem): StageAction {
  return { type: 'updateLedSession', ledSession: buildLedSession(item), visibleRange: null };
}

describe('the song snapshot', () => {
  test('is the first version that was loaded', () => {
    expect(runActions(LOAD_SONG, { ...LOAD_SONG, song: { ...song, body: 'C' } }).songSnapshot).toBe(song);
  });

  test('is discarded with its item', () => {
    expect(runActions(LOAD_SONG, showItem(SECOND_ITEM)).songSnapshot).toBeUndefined();
  });

  test('ignores a song that was loaded for the previous item', () => {
    expect(runActions(showItem(SECOND_ITEM), LOAD_SONG).songSnapshot).toBeUndefined();
  });
});

describe('auto-scroll', () => {
  test.each<[string, StageAction, string]>([
    ['a second toggle', TOGGLE_SCROLL, 'paused'],
    ['a key change', { type: 'changeKey', semitones: 1 }, 'running'],
    ['a change of item', showItem(SECOND_ITEM), 'stopped'],
    ['a change to page images', { type: 'setShowsPages', showsPages: true }, 'stopped'],
    ['a return to columns', { type: 'returnToColumns' }, 'stopped'],
  ])('after %s', (_description, action, expectedStatus) => {
    expect(runActions(LOAD_SONG, TOGGLE_SCROLL, action).autoScrollStatus).toBe(expectedStatus);
  });

  test.each([
    [1, false],
    [2, true],
  ])('with a page count of %i sets scrollsInOneColumn to %s', (pageCount, expected) => {
    const paginate: StageAction = { type: 'setPageNumbers', pageNumbers: { pageNumber: 1, pageCount } };

    expect(runActions(LOAD_SONG, paginate, TOGGLE_SCROLL).scrollsInOneColumn).toBe(expected);
  });

  test('leaves the song in one column at its end', () => {
    expect(runActions(LOAD_SONG, TOGGLE_SCROLL, { type: 'stopAutoScroll' }).scrollsInOneColumn).toBe(true);
  });

  test('leaves the next song in its columns', () => {
    expect(runActions(LOAD_SONG, TOGGLE_SCROLL, showItem(SECOND_ITEM)).scrollsInOneColumn).toBe(false);
  });

  test('does not start without a song', () => {
    expect(runActions(TOGGLE_SCROLL).autoScrollStatus).toBe('stopped');
  });
});

test('a solo player ignores the leader', () => {
  expect(runActions(moveLeader(THIRD_ITEM)).queue.currentItem).toBe(FIRST_ITEM);
});

describe('a follower', () => {
  const changeKey: StageAction = { type: 'changeKey', semitones: 3 };

  test("shows the leader's item", () => {
    expect(runAsFollower(moveLeader(THIRD_ITEM)).queue.currentItem).toBe(THIRD_ITEM);
  });

  test('on another item stays there when the leader moves', () => {
    expect(runAsFollower(showItem(SECOND_ITEM), moveLeader(THIRD_ITEM)).queue.currentItem).toBe(SECOND_ITEM);
  });

  test('on another item is attached again when the leader reaches it', () => {
    expect(runAsFollower(showItem(SECOND_ITEM), moveLeader(SECOND_ITEM)).detachment).toBeUndefined();
  });

  test('keeps their own key through a heartbeat', () => {
    expect(getCurrentPosition(runAsFollower(changeKey, moveLeader(FIRST_ITEM)).queue).semitones).toBe(3);
  });

  test("in their own key takes the leader's next key change", () => {
    const { queue } = runAsFollower(changeKey, moveLeader({ ...FIRST_ITEM, semitones: 1 }));

    expect(getCurrentPosition(queue).semitones).toBe(1);
  });

  test("returns to the leader's key", () => {
    expect(getCurrentPosition(runAsFollower(changeKey, { type: 'returnToLeader' }).queue).semitones).toBe(0);
  });
});

test('the key picker closes on a heading', () => {
  const [heading] = groupHeadings([buildHeadingItem()]);

  expect(
    runActions({ type: 'setBottomSheet', name: 'key' }, showItem(heading)).openBottomSheet,
  ).toBeUndefined();
});
