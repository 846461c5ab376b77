import { selectedPropertySchema } from '@realtor/domain/selections/selection';
import { type } from 'arktype';

export const draftSchema = type({
  properties: selectedPropertySchema.array(),
  message: 'string',
  /** The selections made from this content, by request and language. Reusing one prevents a second e-mail. */
  selectionIds: 'Record<string, string>',
});
export type Draft = typeof draftSchema.infer;

export const EMPTY_DRAFT: Draft = { properties: [], message: '', selectionIds: {} };

export function isDraftEmpty({ properties, message }: Draft): boolean {
  return properties.length === 0 && message === '';
}

export function hasProperty({ properties }: Draft, propertyId: string): boolean {
  return properties.some(({ id }) => id === propertyId);
}

/** Drops nothing, so the result can exceed the limits of a selection until the user shortens it. */
export function mergeDrafts(target: Draft, source: Draft): Draft {
  return {
    properties: [...target.properties, ...source.properties.filter(({ id }) => !hasProperty(target, id))],
    message: [...new Set([target.message, source.message])].filter(Boolean).join('\n\n'),
    selectionIds: {},
  };
}
