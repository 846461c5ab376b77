import { ApiError } from '@realtor/domain/api/api-error';
import type { ExpressionBuilder } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/generated-types.ts';

export type PublicSelection = Awaited<ReturnType<typeof getPublicSelection>>;
export type PublicListing = PublicSelection['listings'][number];

const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

export function createUnknownLinkError(): ApiError {
  return new ApiError(404, 'not_found', 'No selection has this token');
}

export function assertTokenFormat(token: string): void {
  if (!TOKEN_PATTERN.test(token)) {
    throw createUnknownLinkError();
  }
}

/** Reads everything that the holder of a link may see: nothing of the request, the seller or other agents. */
export function getPublicSelection(database: Database, token: string) {
  assertTokenFormat(token);
  return database
    .selectFrom('selections')
    .innerJoin('staff', 'staff.id', 'selections.ownerId')
    .select(['selections.id', 'token', 'language', 'message', 'revokedAt'])
    .select((builder) =>
      jsonBuildObject({
        fullName: builder.ref('fullName'),
        phone: builder.ref('phone'),
        email: builder.ref('email'),
        avatarUrl: builder.ref('avatarUrl'),
        isActive: builder.ref('isActive'),
      }).as('agent'),
    )
    .select((builder) => selectListings(builder).as('listings'))
    .where('token', '=', token)
    .executeTakeFirstOrThrow(createUnknownLinkError);
}

function selectListings(builder: ExpressionBuilder<DB, 'selections'>) {
  return jsonArrayFrom(
    builder
      .selectFrom('selectionItems')
      .innerJoin('properties', 'properties.id', 'selectionItems.propertyId')
      .innerJoin('districts', 'districts.id', 'properties.districtId')
      .leftJoin('developments', 'developments.id', 'properties.developmentId')
      .select([
        'reaction',
        'note',
        'number',
        'status',
        'dealType',
        'type',
        'properties.address',
        'price',
        'rooms',
        'area',
        'floor',
        'floorsTotal',
        'description',
        'metroStation',
        'metroWalkMinutes',
        'districts.name as districtName',
        'developments.name as developmentName',
        'developments.completion',
      ])
      .select((listing) =>
        jsonArrayFrom(
          listing
            .selectFrom('media')
            .select(['media.id', 'kind', 'width', 'height'])
            .whereRef('media.propertyId', '=', 'properties.id')
            .orderBy('media.position'),
        ).as('media'),
      )
      .whereRef('selectionItems.selectionId', '=', 'selections.id')
      .orderBy('selectionItems.position'),
  );
}
