import { type Type, type } from 'arktype';

const objectSchemaShape = type({
  properties: type({ '[string]': { 'type?': 'unknown', 'items?': { 'type?': 'unknown' } } }).default(
    () => ({}),
  ),
  required: type('string[]').default(() => []),
});

/** Returns the JSON Schema of what `schema` accepts. Rules that JSON Schema cannot express are left out. */
export function toJsonSchema(schema: Type): Record<string, unknown> {
  return schema['~standard'].jsonSchema.input({
    target: 'draft-2020-12',
    libraryOptions: { fallback: ({ base }: { base: object }) => base },
  });
}

/** Returns the fields of an object schema. */
export function describeFields(schema: Type): typeof objectSchemaShape.infer {
  return objectSchemaShape.assert(toJsonSchema(schema));
}
