import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { emptySchema } from '../validation/field-schemas.ts';

export const getHealthEndpoint = {
  method: 'GET',
  path: '/health',
  summary: 'Check that the server can reach its database',
  input: emptySchema,
  output: type({ status: "'ok'" }),
} satisfies Endpoint;
