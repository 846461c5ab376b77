import { type FieldEdit, mergeEdit } from '@realtor/domain/sync/merge-edit';
import { type } from 'arktype';

const editTimesSchema = type('Record<string, string>');

/** Merges `edit` with a stored row, and returns the columns to update and the conflicts to report. */
export function mergeRowEdit<Row extends { fieldEditTimes: unknown }>(
  row: Row,
  edit: NoInfer<FieldEdit<Row>>,
  editedAt: Date,
) {
  const stored = { values: row, editTimes: editTimesSchema.assert(row.fieldEditTimes) };
  const { appliedChanges, editTimes, conflicts } = mergeEdit(stored, edit, editedAt);
  return { appliedChanges, fieldEditTimes: JSON.stringify(editTimes), conflicts };
}
