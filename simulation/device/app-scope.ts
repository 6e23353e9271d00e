import { AsyncLocalStorage } from 'node:async_hooks';

const currentScope = new AsyncLocalStorage<AppScope>();

interface Timer {
  callback: () => void;
  isInterval: boolean;
}

type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** The timers and `fetch` of one app process. A timer ignores its delay, and fires when the simulation fires it. */
export class AppScope {
  readonly pendingTimers = new Set<Timer>();
  readonly fetch: Fetch;

  constructor(fetch: Fetch) {
    this.fetch = fetch;
  }

  /** Runs `callback` so that it and its continuations use this scope. */
  runInScope<Result>(callback: () => Result) {
    return currentScope.run(this, callback);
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
    const scope = currentScope.getStore();
    if (!scope) return setRealTimer(...parameters);
    const timer = { callback: parameters[0], isInterval };
    scope.pendingTimers.add(timer);
    return timer;
  };
}

function wrapClearTimer(clearRealTimer: (timer: NodeJS.Timeout) => void) {
  return (timer: Timer & NodeJS.Timeout) => {
    if (!currentScope.getStore()?.pendingTimers.delete(timer)) clearRealTimer(timer);
  };
}

function wrapFetch(realFetch: Fetch): Fetch {
  return (url, init) => (currentScope.getStore()?.fetch ?? realFetch)(url, init);
}

/** Replaces the global timer functions and `fetch`. Code outside a scope, such as the servers, keeps the real ones. */
export function installScopedGlobals() {
  Object.assign(globalThis, {
    setTimeout: wrapSetTimer(setTimeout, false),
    setInterval: wrapSetTimer(setInterval, true),
    clearTimeout: wrapClearTimer(clearTimeout),
    clearInterval: wrapClearTimer(clearInterval),
    fetch: wrapFetch(fetch),
  });
}
