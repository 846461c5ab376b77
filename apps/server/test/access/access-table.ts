import type { AccessRow, EndpointRow } from './access-row.ts';
import { AUTH_ROWS } from './rows/auth-rows.ts';
import { COLLECTION_ROWS } from './rows/collection-rows.ts';
import { COMPANY_ROWS } from './rows/company-rows.ts';
import { INTERNAL_REQUEST_ROWS } from './rows/internal-request-rows.ts';
import { MORTGAGE_ROWS } from './rows/mortgage-rows.ts';
import { NON_JSON_ROWS } from './rows/non-json-rows.ts';
import { PROPERTY_ROWS } from './rows/property-rows.ts';
import { REQUEST_ROWS } from './rows/request-rows.ts';
import { SELECTION_ROWS } from './rows/selection-rows.ts';
import { SHOWING_ROWS } from './rows/showing-rows.ts';

export const ENDPOINT_ROWS: EndpointRow[] = [
  ...AUTH_ROWS,
  ...COMPANY_ROWS,
  ...COLLECTION_ROWS,
  ...PROPERTY_ROWS,
  ...REQUEST_ROWS,
  ...SELECTION_ROWS,
  ...SHOWING_ROWS,
  ...INTERNAL_REQUEST_ROWS,
  ...MORTGAGE_ROWS,
];

export const ACCESS_TABLE: AccessRow[] = [...ENDPOINT_ROWS, ...NON_JSON_ROWS];
