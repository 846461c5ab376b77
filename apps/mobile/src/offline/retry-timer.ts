import type { Clock } from './clock.ts';

const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Capped exponential backoff. Jitter keeps phones from returning together after a server restart. */
export class RetryTimer {
  readonly #clock: Clock;
  readonly #retry: () => void;
  #retryCount = 0;
  #cancel: (() => void) | null = null;

  constructor(clock: Clock, retry: () => void) {
    this.#clock = clock;
    this.#retry = retry;
  }

  /** Does nothing while a retry is already scheduled. */
  schedule(): void {
    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** this.#retryCount, MAX_DELAY_MS) * (1 - Math.random() / 4);
    this.#cancel ??= this.#clock.setTimer(() => {
      this.#cancel = null;
      this.#retryCount += 1;
      this.#retry();
    }, delayMs);
  }

  reset(): void {
    this.#cancel?.();
    this.#cancel = null;
    this.#retryCount = 0;
  }
}
