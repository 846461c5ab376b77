import { clientRequestsContract } from '@realtor/domain/client-requests/endpoints';
import { districtsContract } from '@realtor/domain/districts/districts-contract';
import { programsContract } from '@realtor/domain/mortgages/programs-contract';
import { markNotificationReadEndpoint, notificationsContract } from '@realtor/domain/notifications/endpoints';
import { showingsContract } from '@realtor/domain/showings/endpoints';
import { favouritesContract } from '@realtor/domain/staff/favourites';
import { staffContract } from '@realtor/domain/staff/staff-contract';
import type { CollectionContract, RecordId } from '@realtor/domain/sync/collection';
import { ALL_STAFF, defineRow, type EndpointRow } from '../access-row.ts';
import type { Scenario } from '../scenario.ts';

/** A batch omits other people's records instead of refusing, so only the markers show a fault here. */
function defineCollectionRows(
  { manifestEndpoint, batchEndpoint }: CollectionContract,
  getIds: (scenario: Scenario) => Promise<RecordId[]> | RecordId[],
): EndpointRow[] {
  return [
    defineRow(manifestEndpoint, ALL_STAFF, () => ({})),
    defineRow(batchEndpoint, ALL_STAFF, async (scenario) => ({ ids: await getIds(scenario) })),
  ];
}

export const COLLECTION_ROWS = [
  ...defineCollectionRows(staffContract, ({ staff }) => [staff.owner.id]),
  ...defineCollectionRows(favouritesContract, ({ staff }) => [staff.manager.id]),
  ...defineCollectionRows(districtsContract, ({ districtId }) => [districtId]),
  ...defineCollectionRows(programsContract, ({ programId }) => [programId]),
  ...defineCollectionRows(clientRequestsContract, ({ privateClient, referredClient }) => [
    privateClient.requestId,
    referredClient.requestId,
  ]),
  ...defineCollectionRows(showingsContract, ({ privateClient, otherShowingId }) => [
    privateClient.showingId,
    otherShowingId,
  ]),
  ...defineCollectionRows(notificationsContract, async ({ api }) => {
    const notifications = await api.database.selectFrom('notifications').select('id').execute();
    return notifications.map(({ id }) => id);
  }),
  defineRow(markNotificationReadEndpoint, ALL_STAFF, async ({ api, privateClient }) => {
    const { id } = await api.database
      .selectFrom('notifications')
      .select('id')
      .where('requestId', '=', privateClient.requestId)
      .executeTakeFirstOrThrow();
    return { id, ageMs: 0 };
  }),
];
