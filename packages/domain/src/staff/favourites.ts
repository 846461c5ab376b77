import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { defineCollection } from '../sync/collection.ts';
import { createMutationReplySchema, queuedFields } from '../sync/queued-mutation.ts';
import { idSchema } from '../validation/field-schemas.ts';

/** `id` is that of the starred staff member. */
const favouriteSchema = type({ id: 'string', revision: 'number', fullName: 'string' });
export type Favourite = typeof favouriteSchema.infer;

export const favouritesContract = defineCollection('favourites', idSchema, favouriteSchema);

export const setFavouriteEndpoint = {
  method: 'PUT',
  path: '/favourites/:id',
  summary: 'Star or unstar a staff member',
  input: type({ id: idSchema, isFavourite: 'boolean', ...queuedFields, '+': 'reject' }),
  output: createMutationReplySchema(favouriteSchema),
} satisfies Endpoint;
