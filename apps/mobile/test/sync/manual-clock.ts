import type { Clock } from '../../src/offline/clock.ts';

/** A clock whose timers run only when the test fires them. */
export class ManualClock implements Clock {
  readonly getNow: () => Date;
  readonly #timers = new Set<{ callback: () => void; delayMs: number }>();

  constructor(getNow: () => Date) {
    this.getNow = getNow;
  }

  get delaysMs(): number[] {
    return [...this.#timers].map((timer) => timer.delayMs);
  }

  setTimer(callback: () => void, delayMs: number): () => void {
    const timer = { callback, delayMs };
    this.#timers.add(timer);
    return () => this.#timers.delete(timer);
  }

  /** Runs the timers that were set with a delay of at most `maxDelayMs`. */
  fireTimers(maxDelayMs = Infinity): void {
    for (const timer of [...this.#timers].filter(({ delayMs }) => delayMs <= maxDelayMs)) {
      this.#timers.delete(timer);
      timer.callback();
    }
  }
}
