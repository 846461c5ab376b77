import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { pageFields } from '../api/pagination.ts';
import { propertyPageSchema } from '../properties/property.ts';
import { idInputSchema, idSchema } from '../validation/field-schemas.ts';
import { developmentSchema } from './development.ts';

export const getDevelopmentEndpoint = {
  method: 'GET',
  path: '/developments/:id',
  summary: 'Read a development with its units',
  input: idInputSchema,
  output: developmentSchema,
} satisfies Endpoint;

export const listDevelopmentPropertiesEndpoint = {
  method: 'GET',
  path: '/developments/:id/properties',
  summary: "List a development's listings that are not archived, by status and price",
  input: type({ id: idSchema, ...pageFields, '+': 'reject' }),
  output: propertyPageSchema,
} satisfies Endpoint;
