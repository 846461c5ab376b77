import { MissingFileError } from '../adapters/media-store.ts';
import { ConnectionError } from '../api/failures.ts';

export const STALL_TIMEOUT_MS = 30_000;

/**
 * Runs an upload or a download, and aborts it through `controller` when it reports no progress for too long.
 * A large file on a slow link may take any time, so there is no overall timeout.
 */
export async function runTransfer<Result>(
  controller: AbortController,
  transfer: (restartTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  }

  restartTimeout();
  try {
    return await transfer(restartTimeout);
  } catch (cause) {
    throw cause instanceof MissingFileError
      ? cause
      : new ConnectionError('The transfer did not finish', { cause });
  } finally {
    clearTimeout(timer);
  }
}
