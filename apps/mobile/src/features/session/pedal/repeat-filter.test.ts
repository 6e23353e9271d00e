import { RepeatFilter } from './repeat-filter.ts';

/** Presses a key, and then again after each of `intervalsMs`. Returns the reported presses. */
function pressKeys(intervalsMs: number[], keys = ['PageDown']) {
  const filter = new RepeatFilter();
  const listener = jest.fn();
  filter.presses.subscribe(listener);
  for (const [index, intervalMs] of [0, ...intervalsMs].entries()) {
    jest.advanceTimersByTime(intervalMs);
    filter.handleKeyPress({ key: keys[index % keys.length], isRepeat: false });
  }
  jest.runAllTimers();
  return listener.mock.calls.map(([press]) => press);
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test.each([
  [500, 80],
  [250, 30],
  [1000, 150],
  [100, 100],
])('a held key that repeats after %i ms and then every %i ms is one press', (delayMs, intervalMs) => {
  expect(pressKeys([delayMs, ...Array(20).fill(intervalMs)])).toHaveLength(1);
});

test.each([350, 500, 2000])('presses %i ms apart are all reported', (intervalMs) => {
  expect(pressKeys([intervalMs, intervalMs])).toEqual(
    Array(3).fill({ key: 'PageDown', isPossibleRepeat: false }),
  );
});

test('a quick second press is a possible repeat', () => {
  expect(pressKeys([250])[1].isPossibleRepeat).toBe(true);
});

test('presses of two keys keep their order', () => {
  expect(pressKeys([500, 50], ['PageDown', 'PageDown', 'PageUp']).map(({ key }) => key)).toEqual([
    'PageDown',
    'PageDown',
    'PageUp',
  ]);
});
