import type { Output, ParsedInput } from '@realtor/domain/api/endpoint';
import type { listMyPropertiesEndpoint } from '@realtor/domain/my-properties/endpoints';
import { PROPERTY_STATUSES, type PropertyStatus } from '@realtor/domain/properties/property';
import { parseListingNumber } from '@realtor/domain/search/lookup-query';
import { sql } from 'kysely';
import { containsSearchWords } from '../../database/text-search.ts';
import type { Dependencies } from '../../dependencies.ts';
import { readPropertyCards } from '../properties/property-cards.ts';

export async function listMyProperties(
  dependencies: Dependencies,
  ownerId: string,
  { status, query = '', limit, offset }: ParsedInput<typeof listMyPropertiesEndpoint>,
): Promise<Output<typeof listMyPropertiesEndpoint>> {
  const searchText = String(parseListingNumber(query) ?? query.replaceAll('.', ' '));
  const matchingProperties = dependencies.database
    .selectFrom('properties')
    .where('ownerId', '=', ownerId)
    .where(containsSearchWords(sql`(search_text || ' ' || number)`, searchText));

  const countRows = await matchingProperties
    .select(['status', (builder) => builder.fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();
  const statusCounts = { active: 0, reserved: 0, sold: 0, archived: 0 };
  for (const row of countRows) {
    statusCounts[row.status] = row.count;
  }

  const statuses: readonly PropertyStatus[] = status ? [status] : PROPERTY_STATUSES;
  const page = await matchingProperties
    .select('id')
    .where('status', 'in', statuses)
    .orderBy('number', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();
  const propertyIds = page.map(({ id }) => id);

  return {
    items: await readPropertyCards(dependencies, propertyIds),
    totalCount: statuses.reduce((sum, listedStatus) => sum + statusCounts[listedStatus], 0),
    statusCounts,
  };
}
