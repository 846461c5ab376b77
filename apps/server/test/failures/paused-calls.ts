import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import type { TestBackend } from '../test-backend.ts';

/** Long enough for the server's own timeouts on a busy machine. */
export const RECOVERY_TIMEOUT = { timeout: 45_000 };

/** A comment is inserted into `request_comments`, and only its reply reads `documents`. */
export const COMMENT_STAGES = [
  { stage: 'before its commit', table: 'request_comments' },
  { stage: 'between its commit and its reply', table: 'documents' },
];

interface TableLock {
  waitForBlockedQueries: (queryCount: number) => Promise<void>;
  release: () => Promise<void>;
}

/** Pauses every call that uses `table`. */
export async function lockTable({ database }: TestBackend, table: string): Promise<TableLock> {
  const transaction = await database.startTransaction().execute();
  await sql`LOCK TABLE ${sql.id(table)}`.execute(transaction);

  async function countBlockedQueries(): Promise<number> {
    const { rows } = await sql`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
    `.execute(database);
    return rows.length;
  }

  async function release(): Promise<void> {
    if (!transaction.isRolledBack) {
      await transaction.rollback().execute();
    }
  }

  onTestFinished(release);
  return {
    waitForBlockedQueries: (queryCount) =>
      expect.poll(countBlockedQueries, RECOVERY_TIMEOUT).toBeGreaterThanOrEqual(queryCount),
    release,
  };
}

/** Sends all of `content` but its last byte. Resolves with the error that ends the connection. */
export function startIncompleteUpload(uploadUrl: string, content: Buffer): Promise<unknown> {
  const request = createRequest(uploadUrl, { method: 'PUT', headers: { 'content-length': content.length } });
  request.write(content.subarray(0, -1));
  return once(request, 'error');
}
