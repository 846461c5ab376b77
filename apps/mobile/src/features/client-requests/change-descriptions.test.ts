import { describeRequestChange, describeRequestConflict } from './change-descriptions.ts';

const DISTRICT_NAMES = { 1: 'Arbat', 2: 'Khamovniki' };
const context = { language: 'en', getDistrictNames: (ids) => ids.map((id) => DISTRICT_NAMES[id]) };

test('an edit names its districts', () => {
  const edit = { kind: 'edit', input: { changes: { districtIds: [1, 2] } } };

  expect(describeRequestChange(edit, context).text).toBe('Districts: Arbat, Khamovniki');
});

test('a conflict names the districts that were replaced', () => {
  const conflict = { field: 'districtIds', losingValue: [2] };

  expect(describeRequestConflict(conflict, context)).toEqual({ label: 'Districts', text: 'Khamovniki' });
});
