import { IDLE_DRAG, reduceDrag } from './drag-state.ts';

const [first, second, third] = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];
const started = { type: 'started', items: [first, second, third] };
const dropped = { type: 'dropped', fromIndex: 0, toIndex: 2 };
const reordered = { ...dropped, type: 'reordered' };
const settled = { type: 'settled' };
const applyEvents = (...events) => events.reduce(reduceDrag, IDLE_DRAG);

test('the snapshot has the new order until the move is stored', () => {
  expect(applyEvents(started, dropped, reordered).snapshot).toEqual([second, third, first]);
});

test('a stored move ends the drag', () => {
  expect(applyEvents(started, dropped, reordered, settled)).toEqual(IDLE_DRAG);
});

test('a drag that starts before the previous move is stored keeps the snapshot', () => {
  expect(applyEvents(started, dropped, reordered, started, settled).snapshot).toEqual([second, third, first]);
});

test('a move that the list did not report remounts the rows', () => {
  expect(applyEvents(started, dropped, settled).remountCount).toBe(1);
});

test('a drop at the start index does not remount the rows', () => {
  expect(applyEvents(started, { ...dropped, toIndex: 0 }, settled).remountCount).toBe(0);
});
