import { createEmitter } from '../../../services/emitter.ts';
import type { KeyPress } from '../../../services/hardware-keys.ts';

/** A pedal that repeats a held switch as separate presses sends them at shorter intervals than this. */
const MAX_REPEAT_INTERVAL_MS = 200;
/** Such a pedal sends its first repeat within this delay after the press. */
const MAX_REPEAT_DELAY_MS = 1000;
/** A second press within this interval may be accidental. */
export const MAX_DOUBLE_PRESS_INTERVAL_MS = 300;

export interface FilteredPress {
  key: string;
  /** True within `MAX_DOUBLE_PRESS_INTERVAL_MS` of the previous press of `key`. */
  isPossibleRepeat: boolean;
}

/**
 * Reports a held key once. A first repeat differs from a second press only in that more repeats follow, so a press
 * within `MAX_REPEAT_DELAY_MS` of the previous one is deferred by `MAX_REPEAT_INTERVAL_MS`.
 */
export class RepeatFilter {
  readonly presses = createEmitter<FilteredPress>();

  private lastPress: { key: string; time: number } | undefined;
  private deferredPress: { timer: ReturnType<typeof setTimeout>; press: FilteredPress } | undefined;

  handleKeyPress({ key, isRepeat }: KeyPress): void {
    const time = performance.now();
    const intervalMs = this.lastPress?.key === key ? time - this.lastPress.time : Infinity;
    this.lastPress = { key, time };
    if (isRepeat) return;
    if (intervalMs < MAX_REPEAT_INTERVAL_MS) return this.cancel();
    this.flush();
    const press = { key, isPossibleRepeat: intervalMs < MAX_DOUBLE_PRESS_INTERVAL_MS };
    if (intervalMs > MAX_REPEAT_DELAY_MS) return this.presses.emit(press);
    this.deferredPress = { timer: setTimeout(() => this.flush(), MAX_REPEAT_INTERVAL_MS), press };
  }

  /** Discards the deferred press, if there is one. */
  private cancel(): void {
    clearTimeout(this.deferredPress?.timer);
    this.deferredPress = undefined;
  }

  private flush(): void {
    const press = this.deferredPress?.press;
    this.cancel();
    if (press) this.presses.emit(press);
  }
}
