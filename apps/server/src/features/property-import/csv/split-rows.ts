import { finished } from 'node:stream/promises';
import { parse } from 'csv-parse';

const MAX_ROW_LENGTH = 1_000_000;
const LINE_BREAK_PATTERN = /\r\n|\r|\n/g;

export interface CsvRow {
  line: number;
  values: string[];
}

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK_PATTERN);
}

/** Yields every row, blank ones included. A syntax error is thrown after the rows that precede it. */
export async function* splitRows(
  chunks: AsyncIterable<string>,
  delimiter: string,
  firstLine: number,
): AsyncGenerator<CsvRow> {
  // Rows bypass the parser's stream buffer, which an error would discard.
  const parsedRows: CsvRow[] = [];
  let line = firstLine;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: MAX_ROW_LENGTH,
    on_record: (values) => {
      parsedRows.push({ line, values });
      line += splitLines(values.join(delimiter)).length;
      return null;
    },
  });
  const completion = Promise.allSettled([finished(parser.resume())]);

  for await (const chunk of chunks) {
    parser.write(chunk);
    yield* parsedRows.splice(0);
    if (parser.errored) {
      break;
    }
  }
  parser.end();
  const [{ status }] = await completion;
  yield* parsedRows;
  if (status === 'rejected') {
    // With the relaxed options above, the parser has no other failure.
    throw new Error(`line ${line}: a quote is not closed, or the row exceeds ${MAX_ROW_LENGTH} characters`);
  }
}
