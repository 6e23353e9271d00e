import { FREEZE_TIMEOUT_MS, getSortDelayMs, reduceOrder, SORTED_ORDER } from './order-state.ts';

const [first, second, third] = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];
const touched = { type: 'touched', entries: [first, second] };
const applyEvents = (...events) => events.reduce(reduceOrder, SORTED_ORDER);

test('a read does not freeze an untouched list', () => {
  expect(applyEvents({ type: 'entriesRead', entries: [second, first] }).frozenEntries).toBeNull();
});

test('a read after a touch keeps the indexes and appends new entries', () => {
  const state = applyEvents(touched, { type: 'entriesRead', entries: [third, second, first] });

  expect(state.frozenEntries).toEqual([first, second, third]);
});

test('a second touch keeps the order of the first', () => {
  const state = applyEvents(touched, { type: 'touched', entries: [second, first] });

  expect(state.frozenEntries).toEqual([first, second]);
});

test('a vote on a frozen list waits for the freeze timeout', () => {
  expect(getSortDelayMs(applyEvents(touched, { type: 'votesChanged' }))).toBe(FREEZE_TIMEOUT_MS);
});

test('a vote on an untouched list is sorted before the freeze timeout', () => {
  expect(getSortDelayMs(applyEvents({ type: 'votesChanged' }))).toBeLessThan(FREEZE_TIMEOUT_MS);
});

test('no sort is due after a sort', () => {
  expect(getSortDelayMs(applyEvents(touched, { type: 'votesChanged' }, { type: 'sorted' }))).toBeNull();
});
