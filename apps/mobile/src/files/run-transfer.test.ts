import { ConnectionError } from '../api/failures.ts';
import { runTransfer, STALL_TIMEOUT_MS } from './run-transfer.ts';

jest.useFakeTimers();

function startTransfer() {
  const controller = new AbortController();
  let reportProgress;
  const result = runTransfer(controller, (restartTimeout) => {
    reportProgress = restartTimeout;
    return new Promise((_resolve, reject) => controller.signal.addEventListener('abort', reject));
  });
  return { controller, reportProgress, result };
}

test('fails a transfer that reports no progress', async () => {
  const { result } = startTransfer();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  await expect(result).rejects.toThrow(ConnectionError);
});

test('lets a slow transfer run past the timeout while it reports progress', () => {
  const { controller, reportProgress } = startTransfer();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  reportProgress();
  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);

  expect(controller.signal.aborted).toBe(false);
});
