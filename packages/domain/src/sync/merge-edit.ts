import { type } from 'arktype';

export const fieldConflictSchema = type({
  field: 'string',
  /** `incoming` when the edit that met the conflict was the later one. */
  winner: "'incoming' | 'stored'",
  losingValue: 'unknown',
});
export type FieldConflict = typeof fieldConflictSchema.infer;

/** The ISO timestamp of the last edit of each field that has been edited. */
export type FieldEditTimes = Record<string, string>;

export interface FieldEdit<Fields> {
  changes: Partial<Fields>;
  /** The values that the user saw. A change without a previous value is applied unconditionally. */
  previous: Partial<Fields>;
}

export interface MergeResult<Fields> {
  appliedChanges: Partial<Fields>;
  editTimes: FieldEditTimes;
  conflicts: FieldConflict[];
}

/** Field values are JSON scalars or arrays of them, in canonical form. */
function areValuesEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Returns the edit that turns `before` into `after`, over the fields of `after`. */
export function createFieldEdit<Fields extends object>(before: Fields, after: Fields): FieldEdit<Fields> {
  const edit: FieldEdit<Fields> = { changes: {}, previous: {} };
  for (const field in after) {
    if (!areValuesEqual(before[field], after[field])) {
      edit.changes[field] = after[field];
      edit.previous[field] = before[field];
    }
  }
  return edit;
}

/**
 * Merges an edit per field. A field that still holds its previous value is applied. For a field that
 * another edit has changed, the later edit wins and the other value is reported in `conflicts`.
 */
export function mergeEdit<Fields extends object>(
  stored: { values: Fields; editTimes: FieldEditTimes },
  { changes, previous }: FieldEdit<Fields>,
  editedAt: Date,
): MergeResult<Fields> {
  const result: MergeResult<Fields> = {
    appliedChanges: {},
    editTimes: { ...stored.editTimes },
    conflicts: [],
  };
  for (const field in changes) {
    const storedValue = stored.values[field];
    const storedTime = stored.editTimes[field];
    const isLater = storedTime === undefined || editedAt >= new Date(storedTime);
    const isConcurrent = previous[field] !== undefined && !areValuesEqual(storedValue, previous[field]);

    if (isLater || !isConcurrent) {
      result.appliedChanges[field] = changes[field];
      result.editTimes[field] = editedAt.toISOString();
    }
    if (isConcurrent && !areValuesEqual(storedValue, changes[field])) {
      result.conflicts.push(
        isLater
          ? { field, winner: 'incoming', losingValue: storedValue }
          : { field, winner: 'stored', losingValue: changes[field] },
      );
    }
  }
  return result;
}
