// The VM's own timers ignore their delays. These fire in the order of their delays, without waiting.
import { withGlobal } from '@sinonjs/fake-timers';

const TIMER_NAMES = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
];
const TEST_TIMEOUT_MS = 120_000;

// The library implements only the timer functions that exist, and the VM has no intervals.
for (const name of TIMER_NAMES) globalThis[name] ??= () => {};
const queueVmTask = setTimeout;
let queuedTaskCount = 0;
// The library yields through the `setImmediate` that it finds here, so these tasks are counted.
globalThis.setImmediate = (callback) => {
  queuedTaskCount++;
  return queueVmTask(() => {
    queuedTaskCount--;
    callback();
  });
};
const timerLibrary = withGlobal(globalThis);
const eventLoopClock = timerLibrary.createClock();
for (const name of TIMER_NAMES) globalThis[name] = eventLoopClock[name];

/** Resolves when no promise job is pending and no fake clock is advancing. */
async function waitForIdleVm() {
  do await new Promise((resolve) => queueVmTask(resolve));
  while (queuedTaskCount > 0);
}

/** Replaces the timers and `Date` with those of a clock that only the test advances, and returns that clock. */
export function installFakeClock(now) {
  return timerLibrary.install({ now, toFake: [...TIMER_NAMES, 'Date', 'performance'] });
}

/** Calls `task` and fires timers until its result settles. Throws if nothing is left that could settle it. */
export async function runUntilSettled(task) {
  const deadline = eventLoopClock.now + TEST_TIMEOUT_MS;
  let isSettled = false;
  const result = Promise.resolve().then(task);
  Promise.allSettled([result]).then(() => (isSettled = true));

  for (;;) {
    await waitForIdleVm();
    if (isSettled) return result;
    if (eventLoopClock.countTimers() === 0) throw new Error('The returned promise can never settle.');
    if (eventLoopClock.now > deadline) {
      throw new Error(`The returned promise did not settle within ${TEST_TIMEOUT_MS} ms of timer delays.`);
    }
    eventLoopClock.next();
  }
}
