import { createLineRangeStore } from './line-range-store.ts';

function createStoreAfterJump(jumpPosition: number) {
  const store = createLineRangeStore();
  store.setRange({ start: 10, end: 40 });
  store.setJumpPosition(jumpPosition);
  return store;
}

test('the played range starts at a jump within the visible page', () => {
  expect(createStoreAfterJump(25).getPlayedRange()).toEqual({ start: 25, end: 40 });
});

test('the played range ignores a jump that has scrolled out of view', () => {
  expect(createStoreAfterJump(5).getPlayedRange()).toEqual({ start: 10, end: 40 });
});
