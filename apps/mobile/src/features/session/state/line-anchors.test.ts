import { buildLedSession, FIRST_ITEM, QUEUE_ITEMS, SECOND_ITEM } from '../../../../test/stage-builders.ts';
import type { QueueItem } from '../../../data/session/queue-items.ts';
import type { LineRange } from '../follow/line-range.ts';
import { reduceStage, type StageAction } from './reduce-stage.ts';
import { createStageState, getLineAnchor, type StageState } from './stage-state.ts';

const DISCONNECT: StageAction = { type: 'updateLedSession', ledSession: undefined, visibleRange: null };
const AHEAD_RANGE = { start: 18, end: 26 };

function runActions(...actions: StageAction[]) {
  return actions.reduce(reduceStage, createStageState(QUEUE_ITEMS, { role: { kind: 'follower' } }));
}

function getCurrentAnchor(state: StageState) {
  return getLineAnchor(state, state.queue.currentItem);
}

function showItem(item: QueueItem): StageAction {
  return { type: 'showItem', item };
}

function keepLine({ id }: QueueItem, linePosition: number): StageAction {
  return { type: 'keepLine', itemId: id, linePosition };
}

/** The leader sees 20 lines from `linePosition`, while the follower sees `visibleRange`. */
function scrollLeader(linePosition: number, visibleRange: LineRange | null = null): StageAction {
  const ledSession = buildLedSession(FIRST_ITEM, { linePosition, endLinePosition: linePosition + 20 });
  return { type: 'updateLedSession', ledSession, visibleRange };
}

test('a song that was looked through opens at its first line again', () => {
  const state = runActions(
    showItem(SECOND_ITEM),
    keepLine(SECOND_ITEM, 30),
    showItem(FIRST_ITEM),
    showItem(SECOND_ITEM),
  );

  expect(getCurrentAnchor(state).linePosition).toBe(0);
});

test('a step back returns to the line where the song was left', () => {
  const state = runActions(keepLine(FIRST_ITEM, 12), showItem(SECOND_ITEM), showItem(FIRST_ITEM));

  expect(getCurrentAnchor(state).linePosition).toBe(12);
});

describe('a follower', () => {
  test("starts at the leader's first line", () => {
    expect(getCurrentAnchor(runActions(scrollLeader(10))).linePosition).toBe(10);
  });

  test.each([
    ['stays there while the leader scrolls slowly', 10.4, 10],
    ['moves with a page turn of the leader', 16, 16],
  ])('who reads ahead %s', (_description, leaderLine, expectedAnchorLine) => {
    const state = runActions(scrollLeader(10), scrollLeader(leaderLine, AHEAD_RANGE));

    expect(getCurrentAnchor(state).linePosition).toBe(expectedAnchorLine);
  });

  test('who reads ahead moves again once the leader passes them', () => {
    const state = runActions(scrollLeader(17.8), scrollLeader(18.2, AHEAD_RANGE));

    expect(getCurrentAnchor(state).linePosition).toBe(18.2);
  });

  test.each([
    [{ start: 29, end: 37 }, undefined],
    [{ start: 30, end: 38 }, 'withinItem'],
    [{ start: 2, end: 10 }, 'withinItem'],
  ])('of lines 10 to 30 who scrolls to %j has the detachment %s', (range, expected) => {
    expect(runActions(scrollLeader(10), { type: 'scrollManually', range }).detachment).toBe(expected);
  });

  test("who jumps outside the leader's lines is detached", () => {
    const state = runActions(scrollLeader(10), { type: 'showLine', itemId: FIRST_ITEM.id, linePosition: 40 });

    expect(state.detachment).toBe('withinItem');
  });

  test("returns to the leader's first line", () => {
    const state = runActions(
      scrollLeader(10),
      { type: 'showLine', itemId: FIRST_ITEM.id, linePosition: 40 },
      { type: 'returnToLeader' },
    );

    expect(getCurrentAnchor(state).linePosition).toBe(10);
  });

  test('stays on their line through a disconnection', () => {
    const state = runActions(scrollLeader(0), keepLine(FIRST_ITEM, 12), DISCONNECT, scrollLeader(0));

    expect(getCurrentAnchor(state).linePosition).toBe(12);
  });

  test('stays detached through a disconnection', () => {
    const state = runActions(scrollLeader(0), showItem(SECOND_ITEM), DISCONNECT, scrollLeader(0));

    expect(state.queue.currentItem).toBe(SECOND_ITEM);
  });

  test('who changed song while disconnected moves to the leader on reconnection', () => {
    const state = runActions(scrollLeader(0), DISCONNECT, showItem(SECOND_ITEM), scrollLeader(0));

    expect(state.queue.currentItem).toBe(FIRST_ITEM);
  });
});
