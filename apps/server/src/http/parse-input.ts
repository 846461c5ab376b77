import { ApiError } from '@realtor/domain/api/api-error';
import type { Endpoint, ParsedInput } from '@realtor/domain/api/endpoint';
import { type ArkErrors, type } from 'arktype';
import type { FastifyRequest } from 'fastify';
import { assertWithinInputLimits } from './input-limits.ts';
import { describeFields } from './json-schema.ts';

const MAX_REPORTED_ISSUE_COUNT = 20;

type FieldSchemas = ReturnType<typeof describeFields>['properties'];

/** Returns a function that merges a request's path fields with its query or body, and validates them. */
export function createInputParser<E extends Endpoint>(
  endpoint: E,
): (request: FastifyRequest) => ParsedInput<E> {
  const fieldSchemas = describeFields(endpoint.input).properties;
  return (request) => {
    const fields =
      endpoint.method === 'GET' ? convertUrlFields(request.query, fieldSchemas) : readBody(request);
    assertWithinInputLimits(fields);
    const input = endpoint.input({ ...fields, ...convertUrlFields(request.params, fieldSchemas) });
    if (input instanceof type.errors) {
      throw createValidationError(input);
    }
    return input;
  };
}

export function createValidationError(errors: ArkErrors): ApiError {
  const issues = errors.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  const message = issues.map(({ path, expected }) => `${path.join('.')} must be ${expected}`).join('; ');
  const fieldErrors = Object.fromEntries(issues.map((issue) => [issue.path.join('.'), issue.message]));
  return new ApiError(400, 'invalid_input', message, fieldErrors);
}

function readBody({ body = {} }: FastifyRequest): object {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw new ApiError(400, 'invalid_input', 'The body must be a JSON object');
  }
  return body;
}

/** A URL holds only strings, and a repeated key with one value arrives as a scalar. */
function convertUrlFields(urlFields: unknown, fieldSchemas: FieldSchemas): object {
  const entries = Object.entries(urlFields ?? {}).map(([name, value]: [string, unknown]) => {
    const schema = fieldSchemas[name];
    return schema?.type === 'array'
      ? [name, [value].flat().map((item) => convertScalar(item, schema.items?.type))]
      : [name, convertScalar(value, schema?.type)];
  });
  return Object.fromEntries(entries);
}

/** Leaves text that is not of `jsonType` unchanged, so that validation reports it. */
function convertScalar(value: unknown, jsonType: unknown): unknown {
  if ((jsonType === 'number' || jsonType === 'integer') && typeof value === 'string') {
    return /^-?\d+(\.\d+)?$/.test(value) ? Number(value) : value;
  }
  if (jsonType === 'boolean' && (value === 'true' || value === 'false')) {
    return value === 'true';
  }
  return value;
}
