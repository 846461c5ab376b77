import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFieldEdit, mergeEdit } from './merge-edit.ts';

const NOON = '2027-01-12T12:00:00.000Z';
const BEFORE_NOON = new Date('2027-01-12T11:00:00Z');
const AFTER_NOON = new Date('2027-01-12T13:00:00Z');
const stored = { values: { notes: 'theirs', rooms: [1, 2] }, editTimes: { notes: NOON } };

test('applies an earlier edit to a field that still holds its previous value', () => {
  const result = mergeEdit(stored, { changes: { rooms: [3] }, previous: { rooms: [1, 2] } }, BEFORE_NOON);

  expect(result).toEqual({
    appliedChanges: { rooms: [3] },
    editTimes: { notes: NOON, rooms: BEFORE_NOON.toISOString() },
    conflicts: [],
  });
});

test('a later edit replaces a concurrent one and reports the stored value', () => {
  const result = mergeEdit(stored, { changes: { notes: 'mine' }, previous: { notes: '' } }, AFTER_NOON);

  expect(result.appliedChanges).toEqual({ notes: 'mine' });
  expect(result.conflicts).toEqual([{ field: 'notes', winner: 'incoming', losingValue: 'theirs' }]);
});

test('an earlier edit loses to a concurrent one and reports its own value', () => {
  const result = mergeEdit(stored, { changes: { notes: 'mine' }, previous: { notes: '' } }, BEFORE_NOON);

  expect(result).toEqual({
    appliedChanges: {},
    editTimes: { notes: NOON },
    conflicts: [{ field: 'notes', winner: 'stored', losingValue: 'mine' }],
  });
});

test('two edits to the same value do not conflict', () => {
  const result = mergeEdit(stored, { changes: { notes: 'theirs' }, previous: { notes: '' } }, BEFORE_NOON);

  expect(result.conflicts).toEqual([]);
});

test('a change without a previous value is applied', () => {
  const result = mergeEdit(stored, { changes: { notes: 'mine' }, previous: {} }, BEFORE_NOON);

  expect(result).toMatchObject({ appliedChanges: { notes: 'mine' }, conflicts: [] });
});

test('the latest of several concurrent edits wins in any order of arrival', async () => {
  const editTimesMs = fc.uniqueArray(fc.nat(), { minLength: 1 });

  await fc.assert(
    fc.property(editTimesMs, (timesMs) => {
      let record = { values: { budget: -1 }, editTimes: {} };
      for (const timeMs of timesMs) {
        const edit = { changes: { budget: timeMs }, previous: { budget: -1 } };
        const { appliedChanges, editTimes } = mergeEdit(record, edit, new Date(timeMs));
        record = { values: { ...record.values, ...appliedChanges }, editTimes };
      }
      expect(record.values.budget).toBe(Math.max(...timesMs));
    }),
    { seed: 1 },
  );
});

test('createFieldEdit lists only the fields that differ', () => {
  const edit = createFieldEdit({ notes: '', rooms: [1] }, { notes: 'Call first', rooms: [1] });

  expect(edit).toEqual({ changes: { notes: 'Call first' }, previous: { notes: '' } });
});
