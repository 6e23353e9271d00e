import { ModuleMocker } from 'jest-mock';

import { installFakeClock } from './event-loop.js';

const mocker = new ModuleMocker(globalThis);
let fakeClock;

function uninstallFakeClock() {
  fakeClock?.uninstall();
  fakeClock = undefined;
}

/** The part of the `jest` global that needs no module registry. */
export const jest = {
  fn: mocker.fn.bind(mocker),
  spyOn: mocker.spyOn.bind(mocker),
  mocked: (source) => source,
  replaceProperty: mocker.replaceProperty.bind(mocker),
  clearAllMocks: mocker.clearAllMocks.bind(mocker),
  resetAllMocks: mocker.resetAllMocks.bind(mocker),
  restoreAllMocks: mocker.restoreAllMocks.bind(mocker),
  useFakeTimers({ now = Date.now() } = {}) {
    uninstallFakeClock();
    fakeClock = installFakeClock(now);
    return jest;
  },
  useRealTimers: uninstallFakeClock,
  advanceTimersByTime: (durationMs) => fakeClock.tick(durationMs),
  advanceTimersByTimeAsync: (durationMs) => fakeClock.tickAsync(durationMs),
  advanceTimersToNextTimer: () => fakeClock.next(),
  advanceTimersToNextTimerAsync: () => fakeClock.nextAsync(),
  runAllTimers: () => fakeClock.runAll(),
  runAllTimersAsync: () => fakeClock.runAllAsync(),
  runOnlyPendingTimers: () => fakeClock.runToLast(),
  runOnlyPendingTimersAsync: () => fakeClock.runToLastAsync(),
  getTimerCount: () => fakeClock.countTimers(),
  setSystemTime: (now) => fakeClock.setSystemTime(now),
};
