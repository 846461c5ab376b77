import {
  type Cells,
  type Column,
  quoteValue,
  Rejection,
  REQUIRED_COLUMNS,
  type SourceRecord,
} from '../source-record.ts';
import { locateHeader, parseHeader } from './header.ts';
import { type CsvRow, splitLines, splitRows } from './split-rows.ts';

function convertRow({ line, values }: CsvRow, columns: (Column | undefined)[]): SourceRecord | Rejection {
  const cells: Cells = {};
  for (const [index, column] of columns.entries()) {
    const value = values[index] ?? '';
    // The parser ends an unclosed quote at the next quote of the file, which merges rows.
    if (column !== 'description' && value.startsWith('"') && splitLines(value).length > 1) {
      const lastLine = line + splitLines(values.join()).length - 1;
      return new Rejection(line, `a quote is not closed, so the row runs to line ${lastLine}`);
    }
    if (column) {
      cells[column] = value;
    }
  }
  const lacksRequiredCell = REQUIRED_COLUMNS.some((column) => columns.indexOf(column) >= values.length);
  if (values.length > columns.length || lacksRequiredCell) {
    return new Rejection(line, `the row has ${values.length} cells, but the header has ${columns.length}`);
  }
  return { line, cells, images: [] };
}

async function* prependChunk(firstChunk: string, chunks: AsyncIterable<string>): AsyncGenerator<string> {
  yield firstChunk;
  yield* chunks;
}

/** Yields the rows of a CSV file. Its header must be within the first chunk. */
export async function* readCsv(
  chunks: AsyncGenerator<string>,
  reportWarning: (message: string) => void,
): AsyncGenerator<SourceRecord | Rejection> {
  const firstChunk: string = (await chunks.next()).value ?? '';
  const { line, offset, delimiter } = locateHeader(firstChunk);
  let columns: (Column | undefined)[] | null = null;

  for await (const row of splitRows(prependChunk(firstChunk.slice(offset), chunks), delimiter, line)) {
    if (columns === null) {
      const headerColumns = parseHeader(row.values, line);
      const unknownNames = row.values.filter((name, index) => name !== '' && !headerColumns[index]);
      if (unknownNames.length > 0) {
        reportWarning(`line ${line}: ignoring the columns ${unknownNames.map(quoteValue).join(', ')}`);
      }
      columns = headerColumns;
    } else if (row.values.some((value) => value.trim() !== '')) {
      yield convertRow(row, columns);
    }
  }
}
