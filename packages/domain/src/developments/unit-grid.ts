import type { Unit } from './development.ts';

export interface UnitGridRow {
  floor: number;
  /** One entry for each column; null where the floor has no unit. */
  cells: (Unit | null)[];
}

export interface UnitGrid {
  columnCount: number;
  /** The top floor comes first. */
  rows: UnitGridRow[];
}

/**
 * Lays out `units` by floor. When `unitNo` restarts on each floor it is the column, so that a missing unit
 * leaves a gap. When it runs through the whole building, each floor's units fill the columns in order.
 */
export function buildUnitGrid(units: readonly Unit[], unitsPerFloor: number | null): UnitGrid {
  const unitsByFloor = new Map<number, Unit[]>();
  for (const unit of [...units].sort((first, second) => first.unitNo - second.unitNo)) {
    unitsByFloor.set(unit.floor, [...(unitsByFloor.get(unit.floor) ?? []), unit]);
  }
  const floorSizes = [...unitsByFloor.values()].map((floorUnits) => floorUnits.length);
  const columnCount = Math.max(unitsPerFloor ?? 0, ...floorSizes);
  const isNumberedByColumn = units.every(({ unitNo }) => unitNo <= columnCount);

  const rows = [...unitsByFloor].map(([floor, floorUnits]) => ({
    floor,
    cells: Array.from({ length: columnCount }, (_, index) => {
      const unit = isNumberedByColumn
        ? floorUnits.find(({ unitNo }) => unitNo === index + 1)
        : floorUnits[index];
      return unit ?? null;
    }),
  }));
  return { columnCount, rows: rows.sort((first, second) => second.floor - first.floor) };
}
