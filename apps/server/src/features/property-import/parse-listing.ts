import {
  applyPropertyTypeRules,
  characteristicFieldsSchema,
} from '@realtor/domain/properties/characteristics';
import { createRequiredTextSchema, createTextSchema } from '@realtor/domain/validation/field-schemas';
import { type ArkErrors, type } from 'arktype';
import {
  cleanAreaCell,
  cleanCell,
  isAmbiguousNumber,
  parseDealType,
  parseNumberCell,
  parsePropertyType,
  parseRoomsCell,
} from './cell-values.ts';
import {
  type Cells,
  OPTIONAL_COLUMNS,
  quoteValue,
  Rejection,
  REQUIRED_COLUMNS,
  type SourceRecord,
} from './source-record.ts';

const MAX_NAME_LENGTH = 200;

const fieldsSchema = characteristicFieldsSchema
  .merge({
    externalId: createRequiredTextSchema(MAX_NAME_LENGTH),
    district: createRequiredTextSchema(MAX_NAME_LENGTH),
    development: createTextSchema(MAX_NAME_LENGTH),
    completion: createTextSchema(MAX_NAME_LENGTH),
  })
  .pipe((fields, context) => applyPropertyTypeRules(fields, context));

/** A record that passed validation. Empty `development` and `completion` mean none. */
export interface ParsedListing extends SourceRecord {
  fields: typeof fieldsSchema.infer;
}

function convertCells(cells: Cells): Record<keyof ParsedListing['fields'], unknown> {
  return {
    externalId: cleanCell(cells.external_id),
    dealType: parseDealType(cleanCell(cells.deal_type)),
    type: parsePropertyType(cleanCell(cells.type)),
    district: cleanCell(cells.district),
    address: cleanCell(cells.address),
    price: parseNumberCell(cleanCell(cells.price)),
    rooms: parseRoomsCell(cleanCell(cells.rooms)),
    area: parseNumberCell(cleanAreaCell(cells.area)),
    floor: parseNumberCell(cleanCell(cells.floor)),
    floorsTotal: parseNumberCell(cleanCell(cells.floors_total)),
    development: cleanCell(cells.development),
    completion: cleanCell(cells.completion),
    metroStation: cleanCell(cells.metro_station),
    metroWalkMinutes: parseNumberCell(cleanCell(cells.metro_walk_minutes)),
    description: (cells.description ?? '').replace(/\r\n?/g, '\n'),
  };
}

function describeIssues({ issues }: ArkErrors, cells: Cells): string {
  const causes = [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS].flatMap((column) => {
    const issue = issues.find(({ path }) => path.join().toLowerCase() === column.replaceAll('_', ''));
    if (!issue) {
      return [];
    }
    const text = cleanCell(cells[column]);
    // A spreadsheet drops digits when it writes an exponent.
    const expected = /^[\d.,]+E[+-]\d+$/i.test(text)
      ? 'written in full, without an exponent'
      : issue.expected.replace(/ or null$/, ' or empty');
    return text === '' ? `${column} is empty` : `${column} must be ${expected}, not ${quoteValue(text)}`;
  });
  return causes.join('; ');
}

/** Applies the rules of the listing form to a record of either file format. */
export function parseListing(record: SourceRecord): ParsedListing | Rejection {
  const areaText = cleanAreaCell(record.cells.area);
  if (isAmbiguousNumber(areaText)) {
    const advice = 'write it without a thousands separator and with at most two decimals';
    return new Rejection(record.line, `area ${quoteValue(areaText)} is ambiguous: ${advice}`);
  }
  const fields = fieldsSchema(convertCells(record.cells));
  return fields instanceof type.errors
    ? new Rejection(record.line, describeIssues(fields, record.cells))
    : { ...record, fields };
}
