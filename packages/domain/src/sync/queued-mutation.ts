import { type Type, type } from 'arktype';
import { type FieldConflict, fieldConflictSchema } from './merge-edit.ts';

export const MAX_AGE_MS = 365 * 24 * 3_600_000;

/** Spread into the input of every endpoint that the phone queues. */
export const queuedFields = {
  ageMs: type('number.integer').atLeast(0).atMost(MAX_AGE_MS).default(0),
} as const;

/** Returns `ageMs` for a mutation, from two readings of the phone's clock. */
export function calculateAgeMs(createdAt: Date, now: Date): number {
  return Math.min(Math.max(now.getTime() - createdAt.getTime(), 0), MAX_AGE_MS);
}

/** Returns when the user made a change, by the server's clock. A constant error in the phone's clock cancels. */
export function getEditTime(receivedAt: Date, ageMs: number): Date {
  return new Date(receivedAt.getTime() - ageMs);
}

export interface MutationReply<Item> {
  /** The current record, or null when it is not in the caller's manifest. */
  record: Item | null;
  conflicts: FieldConflict[];
}

/** Conflicts quote the record's values, so a replay gives none to a caller who has lost the record. */
export function createMutationReply<Item>(
  record: Item | null,
  conflicts: FieldConflict[],
): MutationReply<Item> {
  return { record, conflicts: record === null ? [] : conflicts };
}

/** The output of every endpoint that the phone queues. */
export function createMutationReplySchema<Item>(recordSchema: type.Any<Item>): Type<MutationReply<Item>> {
  return type
    .raw({ record: [recordSchema, '|', 'null'], conflicts: fieldConflictSchema.array() })
    .as<MutationReply<Item>>();
}
