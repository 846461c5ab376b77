import type { ValidListing } from './listing-validator.ts';
import type { PropertyRow } from './property-rows.ts';

/** The columns of a group depend on each other, so they all come from the file or all keep their stored values. */
const COLUMN_GROUPS: (keyof PropertyRow)[][] = [
  ['dealType', 'price'],
  ['type', 'rooms', 'floor', 'floorsTotal'],
  ['districtId', 'address'],
  ['metroStation', 'metroWalkMinutes'],
  ['area'],
  ['description'],
  ['developmentId'],
  ['ownerId'],
];

/** Takes the id, and each optional column that `listing` does not have, from `previousFileRow`. */
export function fillAbsentColumns(
  fileRow: PropertyRow,
  previousFileRow: PropertyRow,
  { cells, ownerId }: ValidListing,
): PropertyRow {
  const keepsWalkMinutes =
    cells.metro_station === undefined ||
    (cells.metro_walk_minutes === undefined && fileRow.metroStation === previousFileRow.metroStation);
  return {
    ...fileRow,
    id: previousFileRow.id,
    ownerId: ownerId ?? previousFileRow.ownerId,
    developmentId: cells.development === undefined ? previousFileRow.developmentId : fileRow.developmentId,
    description: cells.description === undefined ? previousFileRow.description : fileRow.description,
    metroStation: cells.metro_station === undefined ? previousFileRow.metroStation : fileRow.metroStation,
    metroWalkMinutes: keepsWalkMinutes ? previousFileRow.metroWalkMinutes : fileRow.metroWalkMinutes,
  };
}

/** Returns `storedRow` with the column groups in which `fileRow` differs from `previousFileRow`. */
export function applyFileChanges(
  storedRow: PropertyRow,
  previousFileRow: PropertyRow,
  fileRow: PropertyRow,
): PropertyRow {
  const changedColumns = COLUMN_GROUPS.filter((group) =>
    group.some((column) => fileRow[column] !== previousFileRow[column]),
  ).flat();
  return { ...storedRow, ...Object.fromEntries(changedColumns.map((column) => [column, fileRow[column]])) };
}
