import { type Column, OPTIONAL_COLUMNS, REQUIRED_COLUMNS } from '../source-record.ts';
import { splitLines } from './split-rows.ts';

const COLUMNS: Column[] = [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS];
const DELIMITERS = [',', ';', '\t', '|'];

/** `Metro station` and ` METRO_STATION ` both name the column `metro_station`. */
function findColumn(name: string): Column | undefined {
  const normalizedName = name
    .replaceAll('"', '')
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
  return COLUMNS.find((column) => column === normalizedName);
}

/** Finds the header in the start of a file, skipping the title lines that spreadsheets have above it. */
export function locateHeader(text: string): { line: number; offset: number; delimiter: string } {
  for (const [index, lineText] of splitLines(text).entries()) {
    const delimiter = DELIMITERS.find(
      (candidate) => lineText.split(candidate).filter((name) => findColumn(name)).length > 1,
    );
    if (delimiter !== undefined) {
      return { line: index + 1, offset: text.indexOf(lineText), delimiter };
    }
  }
  throw new Error(`The file has no header row. It must name the columns ${REQUIRED_COLUMNS.join(', ')}.`);
}

/** Returns the column at each position of the header, and undefined for a name that is not imported. */
export function parseHeader(names: string[], line: number): (Column | undefined)[] {
  const columns = names.map(findColumn);
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`line ${line}: the header lacks the columns ${missingColumns.join(', ')}`);
  }
  const repeatedColumn = COLUMNS.find((column) => columns.indexOf(column) !== columns.lastIndexOf(column));
  if (repeatedColumn) {
    throw new Error(`line ${line}: the header names the column ${repeatedColumn} twice`);
  }
  return columns;
}
