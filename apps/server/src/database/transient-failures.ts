import { setTimeout } from 'node:timers/promises';
import pg from 'pg';

/**
 * SQLSTATE classes for connection, transaction rollback (deadlocks), resources and operator intervention;
 * then a standby that is not promoted yet, an idle transaction's timeout, and a database being restored.
 */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006|25P03|3D000)/;
/** pg reports these connection failures as plain errors without a code. */
const LOST_CONNECTION_PATTERN =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable/;
const RETRY_DELAY_MS = 500;

/** True when the database, the network or the disk failed, so that the same operation can succeed later. */
export function isTransientFailure(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  // A failed connection to a dual-stack host has one error for each address.
  if (error instanceof AggregateError) {
    return error.errors.some(isTransientFailure);
  }
  return error instanceof Error && ('syscall' in error || LOST_CONNECTION_PATTERN.test(error.message));
}

/** Repeats the idempotent `write` through an outage. For recording what cannot be undone, such as a sent e-mail. */
export async function retryUntilStored(write: () => Promise<unknown>): Promise<void> {
  for (;;) {
    try {
      await write();
      return;
    } catch (error) {
      if (!isTransientFailure(error)) {
        throw error;
      }
    }
    await setTimeout(RETRY_DELAY_MS);
  }
}
