import { AsyncLocalStorage } from 'node:async_hooks';

const currentTimers = new AsyncLocalStorage<SimulatedTimers>();

interface Timer {
  callback: () => void;
  isInterval: boolean;
}

/** The timers of one app process. They ignore their delay and fire only when the simulation fires them. */
export class SimulatedTimers {
  readonly pendingTimers = new Set<Timer>();

  /** Runs `callback` so that it and its continuations use these timers. */
  runInScope<Result>(callback: () => Result) {
    return currentTimers.run(this, callback);
  }

  fireTimeouts() {
    for (const timer of [...this.pendingTimers]) {
      if (!timer.isInterval && this.pendingTimers.delete(timer)) this.runInScope(timer.callback);
    }
  }

  fireIntervals() {
    for (const timer of [...this.pendingTimers]) {
      if (timer.isInterval) this.runInScope(timer.callback);
    }
  }
}

function wrapSetTimer(
  setRealTimer: (callback: () => void, delayMs?: number) => unknown,
  isInterval: boolean,
) {
  return (...parameters: Parameters<typeof setRealTimer>) => {
    const timers = currentTimers.getStore();
    if (!timers) return setRealTimer(...parameters);
    const timer = { callback: parameters[0], isInterval };
    timers.pendingTimers.add(timer);
    return timer;
  };
}

function wrapClearTimer(clearRealTimer: (timer: NodeJS.Timeout) => void) {
  return (timer: Timer & NodeJS.Timeout) => {
    if (!currentTimers.getStore()?.pendingTimers.delete(timer)) clearRealTimer(timer);
  };
}

/** Replaces the global timer functions. Code outside `runInScope`, such as the servers, keeps real timers. */
export function installSimulatedTimers() {
  Object.assign(globalThis, {
    setTimeout: wrapSetTimer(setTimeout, false),
    setInterval: wrapSetTimer(setInterval, true),
    clearTimeout: wrapClearTimer(clearTimeout),
    clearInterval: wrapClearTimer(clearInterval),
  });
}
