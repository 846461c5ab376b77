import { errorBodySchema } from '@realtor/domain/api/api-error';
import { getPathParameterNames } from '@realtor/domain/api/endpoint';
import { describeFields, toJsonSchema } from './json-schema.ts';
import type { Route } from './router.ts';

const IDEMPOTENCY_PARAMETER = { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } };

export function createOpenApiDocument(routes: Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = route.endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.endpoint.method.toLowerCase()]: describeOperation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Realtor Remote Work API', version: '1' },
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { error: { description: 'Error', content: describeContent(toJsonSchema(errorBodySchema)) } },
    },
    paths,
  };
}

function describeOperation({ endpoint, kind }: Route): object {
  const { properties, required } = describeFields(endpoint.input);
  const pathNames = getPathParameterNames(endpoint.path);
  const isInUrl = (name: string): boolean => endpoint.method === 'GET' || pathNames.includes(name);
  const fields = Object.entries(properties);

  const parameters = fields
    .filter(([name]) => isInUrl(name))
    .map(([name, schema]) => ({
      name,
      in: pathNames.includes(name) ? 'path' : 'query',
      required: required.includes(name),
      schema,
    }));
  const bodyFields = fields.filter(([name]) => !isInUrl(name));
  const bodySchema = {
    type: 'object',
    properties: Object.fromEntries(bodyFields),
    required: required.filter((name) => !isInUrl(name)),
    additionalProperties: false,
  };

  return {
    summary: endpoint.summary,
    security: kind === 'public' ? [] : [{ accessToken: [] }],
    parameters: kind === 'write' ? [...parameters, IDEMPOTENCY_PARAMETER] : parameters,
    requestBody: bodyFields.length > 0 ? { content: describeContent(bodySchema) } : undefined,
    responses: {
      200: { description: 'Success', content: describeContent(toJsonSchema(endpoint.output)) },
      default: { $ref: '#/components/responses/error' },
    },
  };
}

function describeContent(schema: object): object {
  return { 'application/json': { schema } };
}
