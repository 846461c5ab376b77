import { expect, test } from 'vitest';
import { RetryTimer } from '../../src/offline/retry-timer.ts';
import { ManualClock } from './manual-clock.ts';

function createTimerAfterRetries(retryCount: number) {
  const clock = new ManualClock(() => new Date());
  const timer: RetryTimer = new RetryTimer(clock, () => timer.schedule());
  timer.schedule();
  for (let index = 0; index < retryCount; index += 1) {
    clock.fireTimers();
  }
  return { clock, timer };
}

test.each([
  [0, 1_000],
  [3, 8_000],
  [2_000, 30_000],
])('after %i retries the delay is at most a quarter below %i ms', (retryCount, nominalDelayMs) => {
  const [delayMs] = createTimerAfterRetries(retryCount).clock.delaysMs;

  expect(delayMs).toBeLessThanOrEqual(nominalDelayMs);
  expect(delayMs).toBeGreaterThanOrEqual(0.75 * nominalDelayMs);
});

test('reset cancels the scheduled retry', () => {
  const { clock, timer } = createTimerAfterRetries(1);

  timer.reset();

  expect(clock.delaysMs).toEqual([]);
});
