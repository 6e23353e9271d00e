import { buildLedSession, FIRST_ITEM, QUEUE_ITEMS } from '../../../../test/stage-builders.ts';
import { FIRST_IMAGE_POSITION } from '../follow/line-range.ts';
import { reduceStage } from '../state/reduce-stage.ts';
import { createStageState, getLineAnchor } from '../state/stage-state.ts';

const SECOND_PAGE = FIRST_IMAGE_POSITION + 1;
const SHOW_PAGES = { type: 'setShowsPages', showsPages: true };
const SHOW_TEXT = { type: 'setShowsPages', showsPages: false };

function buildLeaderAction(linePosition) {
  const ledSession = buildLedSession(FIRST_ITEM, { linePosition, endLinePosition: linePosition + 1 });
  return { type: 'updateLedSession', ledSession, visibleRange: null };
}

function reduceFollower(actions) {
  const initialState = createStageState(QUEUE_ITEMS, { role: { kind: 'follower' } });
  return actions.reduce(reduceStage, initialState);
}

test.each([
  ['on pages turns with a leader on pages', [SHOW_PAGES, buildLeaderAction(SECOND_PAGE)], SECOND_PAGE],
  ['on text ignores a leader on pages', [buildLeaderAction(SECOND_PAGE)], 0],
  ['on pages ignores a leader on text', [SHOW_PAGES, buildLeaderAction(30)], 0],
  [
    'who changes to pages goes to the page of the leader',
    [buildLeaderAction(SECOND_PAGE), SHOW_PAGES],
    SECOND_PAGE,
  ],
  [
    'who changes to text starts at its first line',
    [SHOW_PAGES, buildLeaderAction(SECOND_PAGE), SHOW_TEXT],
    0,
  ],
])('a follower %s', (_description, actions, linePosition) => {
  expect(getLineAnchor(reduceFollower(actions), FIRST_ITEM)).toEqual({ linePosition });
});

test('a follower on pages turns them without detaching from a leader on text', () => {
  const turn = { type: 'scrollManually', range: { start: SECOND_PAGE, end: SECOND_PAGE + 1 } };

  expect(reduceFollower([SHOW_PAGES, buildLeaderAction(30), turn]).detachment).toBeUndefined();
});
