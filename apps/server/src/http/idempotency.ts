import { ApiError } from '@realtor/domain/api/api-error';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

const KEY_PATTERN = /^[\w-]{1,100}$/;

/**
 * Runs `apply` in a transaction. With an `Idempotency-Key`, the key and the outcome commit with the change,
 * and a repeat of the request returns that outcome instead.
 */
export async function applyOnce<Outcome>(
  database: Database,
  request: FastifyRequest,
  userId: string,
  apply: (transaction: Database) => Promise<Outcome>,
): Promise<Outcome> {
  const key = readIdempotencyKey(request);
  if (key === undefined) {
    return database.transaction().execute(apply);
  }
  const target = `${request.method} ${request.url}`;

  return database.transaction().execute(async (transaction) => {
    // The insert waits for a concurrent transaction that holds the same key.
    const insertedKey = await transaction
      .insertInto('idempotencyKeys')
      .values({ userId, key, target })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();
    if (!insertedKey) {
      return readStoredOutcome<Outcome>(transaction, { userId, key, target });
    }

    const outcome = await apply(transaction);
    if (outcome !== undefined) {
      await transaction
        .updateTable('idempotencyKeys')
        .set({ outcome: JSON.stringify(outcome) })
        .where((builder) => builder.and({ userId, key }))
        .execute();
    }
    return outcome;
  });
}

function readIdempotencyKey(request: FastifyRequest): string | undefined {
  const key = request.headers['idempotency-key'];
  if (key !== undefined && (typeof key !== 'string' || !KEY_PATTERN.test(key))) {
    throw new ApiError(400, 'invalid_input', 'Idempotency-Key must be 1 to 100 letters, digits, "-" or "_"');
  }
  return key;
}

async function readStoredOutcome<Outcome>(
  transaction: Database,
  { userId, key, target }: { userId: string; key: string; target: string },
): Promise<Outcome> {
  const stored = await transaction
    .selectFrom('idempotencyKeys')
    .select(['target', sql<Outcome>`outcome`.as('outcome')])
    .where((builder) => builder.and({ userId, key }))
    .$castTo<{ target: string; outcome: Outcome }>()
    .executeTakeFirstOrThrow();
  if (stored.target !== target) {
    throw new ApiError(422, 'idempotency_key_reused', `Idempotency-Key ${key} was used for ${stored.target}`);
  }
  return stored.outcome;
}
