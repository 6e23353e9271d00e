import { createEditHistory, reduceEditHistory, type EditHistoryAction } from './edit-history.ts';

const UNDO = { type: 'undo' } as const;
const REDO = { type: 'redo' } as const;

function buildSheet(body: string) {
  return { body, originalKey: null, writtenCapoFret: 0 };
}

function buildChange(body: string, time: number, isSeparateEdit = false): EditHistoryAction {
  return { type: 'change', sheet: buildSheet(body), time, isSeparateEdit };
}

test.each([
  ['fast typing is undone at once', [buildChange('a', 0), buildChange('ab', 200), UNDO], ''],
  ['a pause in typing starts a step', [buildChange('a', 0), buildChange('ab', 2000), UNDO], 'a'],
  [
    'separate edits are undone one by one',
    [buildChange('a', 0, true), buildChange('ab', 1, true), UNDO],
    'a',
  ],
  ['redo restores an undone step', [buildChange('a', 0), UNDO, REDO], 'a'],
  ['a change drops the undone steps', [buildChange('a', 0), UNDO, buildChange('b', 1), REDO], 'b'],
  ['an unchanged sheet keeps the undone steps', [buildChange('a', 0), UNDO, buildChange('', 1), REDO], 'a'],
])('%s', (_description, actions, expectedBody) => {
  expect(actions.reduce(reduceEditHistory, createEditHistory(buildSheet(''))).present.body).toBe(
    expectedBody,
  );
});
