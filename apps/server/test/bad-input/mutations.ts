import type { Endpoint } from '@realtor/domain/api/endpoint';
import * as fc from 'fast-check';
import { createEndpointRequest, type RawRequest } from '../raw-request.ts';
import {
  BAD_HEADERS,
  BAD_KEYS,
  BAD_NUMBERS,
  BAD_STRINGS,
  BAD_STRUCTURES,
  BAD_URL_PARTS,
} from './bad-values.ts';

/** Marks the field to replace, so that the replacement can be text that no serializer would produce. */
const PLACEHOLDER = 'MUTATED_FIELD';
const MAX_URL_VALUE_LENGTH = 4_000;

const badString = fc.oneof(
  { arbitrary: fc.constantFrom(...BAD_STRINGS), weight: 4 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);
const badStringJson = badString.map((text) => JSON.stringify(text));
const badNumberJson = fc.oneof(fc.constantFrom(...BAD_NUMBERS), fc.maxSafeInteger().map(String));
export const anyJson = fc.oneof(badStringJson, badNumberJson, fc.constantFrom(...BAD_STRUCTURES), fc.json());

/** Lists each field at any depth, with a copy of `parent` in which the placeholder replaces it. */
function listFields(parent: object): { value: unknown; template: object }[] {
  return Object.entries(parent).flatMap(([key, value]: [string, unknown]) => {
    const replaceValue = (replacement: unknown): object =>
      Object.assign(structuredClone(parent), { [key]: replacement });
    const nestedFields = typeof value === 'object' && value !== null ? listFields(value) : [];
    return [
      { value, template: replaceValue(PLACEHOLDER) },
      ...nestedFields.map((field) => ({ value: field.value, template: replaceValue(field.template) })),
    ];
  });
}

/** Mostly keeps the type of `value`, because a wrong type never gets past validation to the database. */
function createReplacementArbitrary(value: unknown, recordIds: string[]): fc.Arbitrary<string> {
  if (typeof value === 'number') {
    return fc.oneof(badNumberJson, badNumberJson, anyJson);
  }
  if (Array.isArray(value)) {
    return fc.oneof(fc.constant(JSON.stringify([...value, ...value])), anyJson);
  }
  if (typeof value !== 'string') {
    return anyJson;
  }
  const isId = /^[\da-f-]{36}$/.test(value);
  const similarString = isId
    ? fc.oneof(fc.constant(value.toUpperCase()), fc.constantFrom(...recordIds), fc.uuid())
    : badString.map((suffix) => value + suffix);
  return fc.oneof(
    similarString.map((text) => JSON.stringify(text)),
    badStringJson,
    anyJson,
  );
}

function replacePlaceholder(request: RawRequest, json: string): RawRequest {
  const value: unknown = JSON.parse(json);
  const text = (typeof value === 'string' ? value : json).slice(0, MAX_URL_VALUE_LENGTH);
  return {
    ...request,
    path: request.path.replace(PLACEHOLDER, () => new URLSearchParams({ '': text }).toString().slice(1)),
    body: request.body?.toString().replace(`"${PLACEHOLDER}"`, () => json),
  };
}

function createSpliceArbitrary(text: string, insertion: fc.Arbitrary<string>, minIndex: number) {
  return fc
    .tuple(fc.oneof(fc.integer({ min: minIndex, max: text.length }), fc.constant(text.length)), insertion)
    .map(([index, insertedText]) => text.slice(0, index) + insertedText + text.slice(index));
}

/** Damages the path, the headers or the whole body of a valid `request`. */
export function createTransportMutations(request: RawRequest): fc.Arbitrary<RawRequest> {
  const badUrlPart = fc.constantFrom(...BAD_URL_PARTS);
  const badBody = fc.oneof(anyJson, createSpliceArbitrary(String(request.body ?? ''), badUrlPart, 0));
  return fc.oneof(
    createSpliceArbitrary(request.path, badUrlPart, 1).map((path) => ({ ...request, path })),
    fc
      .constantFrom(...BAD_HEADERS)
      .map((headers) => ({ ...request, headers: { ...request.headers, ...headers } })),
    badBody.map((body) => ({ ...request, body })),
  );
}

/** Replaces, removes or adds one field of a valid `input`. An id may become any of `recordIds`. */
export function createInputMutations(
  endpoint: Endpoint,
  input: object,
  recordIds: string[],
): fc.Arbitrary<RawRequest> {
  const addField = fc
    .constantFrom(...BAD_KEYS)
    .map((key) => createEndpointRequest(endpoint, { ...input, [key]: 1 }));
  const fields = listFields(input);
  if (fields.length === 0) {
    return addField;
  }
  const removeField = fc
    .constantFrom(...Object.keys(input))
    .map((key) => createEndpointRequest(endpoint, { ...input, [key]: undefined }));
  const replaceField = fc
    .constantFrom(...fields)
    .chain(({ value, template }) =>
      createReplacementArbitrary(value, recordIds).map((json) =>
        replacePlaceholder(createEndpointRequest(endpoint, template), json),
      ),
    );
  return fc.oneof({ arbitrary: replaceField, weight: 10 }, addField, removeField);
}
