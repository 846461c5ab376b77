import { DEAL_TYPE_BY_REQUEST_TYPE } from '@realtor/domain/client-requests/client-request';
import { sql } from 'kysely';
import type { DemoContext } from './demo-context.ts';
import { getRequestByClient } from './lookups.ts';

/** Returns the agent's request for `clientName`, and a query for listings with photos, the best fit first. */
export async function selectSuitableListings(context: DemoContext, clientName: string) {
  const { database } = context;
  const request = await getRequestByClient(context, clientName);
  const dealType = DEAL_TYPE_BY_REQUEST_TYPE[request.type];
  const listingsQuery = database
    .selectFrom('properties')
    .select(['id', 'address'])
    .where((builder) => builder.and({ status: 'active', dealType, type: request.propertyType }))
    .where('id', 'in', database.selectFrom('media').select('propertyId'))
    .orderBy(sql`price <= ${request.budget}`, 'desc')
    .orderBy(sql`rooms = ANY(${request.rooms})`, 'desc')
    .orderBy(sql`district_id = ANY(${request.districtIds})`, 'desc')
    .orderBy(sql`development_id IS NULL`, 'desc')
    .orderBy('number');
  return { requestId: request.id, listingsQuery };
}
