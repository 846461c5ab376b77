export interface Clock {
  getNow: () => Date;
  /** Returns the function that cancels the timer. */
  setTimer: (callback: () => void, delayMs: number) => () => void;
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  setTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
