import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { pageFields } from '../api/pagination.ts';
import { languageSchema } from '../formats/language.ts';
import { idInputSchema, idSchema } from '../validation/field-schemas.ts';
import {
  MAX_SELECTION_SIZE,
  selectedPropertySchema,
  selectionMessageSchema,
  selectionSchema,
} from './selection.ts';

const propertyIdsSchema = idSchema.array().atLeastLength(1).atMostLength(MAX_SELECTION_SIZE);

export const previewSelectionEndpoint = {
  method: 'GET',
  path: '/selections/preview',
  summary: "Read the current price and status of a draft's listings",
  input: type({ propertyIds: propertyIdsSchema, '+': 'reject' }),
  output: type({ properties: selectedPropertySchema.array() }),
} satisfies Endpoint;

export const createSelectionEndpoint = {
  method: 'POST',
  path: '/selections',
  summary: 'Create a selection and its link, not yet marked sent; repeating an id returns the same selection',
  input: type({
    id: idSchema,
    'requestId?': idSchema.or('null'),
    propertyIds: propertyIdsSchema,
    message: selectionMessageSchema.default(''),
    language: languageSchema.default('en'),
    '+': 'reject',
  }),
  output: selectionSchema,
} satisfies Endpoint;

export const markSelectionSharedEndpoint = {
  method: 'POST',
  path: '/selections/:id/shared',
  summary: 'Record that the link was handed to the share sheet',
  input: idInputSchema,
  output: selectionSchema,
} satisfies Endpoint;

export const emailSelectionEndpoint = {
  method: 'POST',
  path: '/selections/:id/email',
  summary: "E-mail a selection to its request's client, at most once; an SMTP failure answers 424",
  input: idInputSchema,
  output: selectionSchema,
} satisfies Endpoint;

export const revokeSelectionEndpoint = {
  method: 'POST',
  path: '/selections/:id/revoke',
  summary: 'Disable the link and its photos permanently',
  input: idInputSchema,
  output: selectionSchema,
} satisfies Endpoint;

export const listSelectionsEndpoint = {
  method: 'GET',
  path: '/selections',
  summary: "List the caller's selections, newest first",
  input: type({ ...pageFields, '+': 'reject' }),
  output: type({
    items: selectionSchema.and({ clientName: 'string | null' }).array(),
    totalCount: 'number',
  }),
} satisfies Endpoint;
