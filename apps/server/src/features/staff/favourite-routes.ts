import { createNotFoundError } from '@realtor/domain/api/api-error';
import { favouritesContract, setFavouriteEndpoint } from '@realtor/domain/staff/favourites';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { addCollectionRoutes } from '../sync/collection-routes.ts';

function selectFavourites(database: Database, userId: string) {
  return database
    .selectFrom('favourites')
    .innerJoin('staff', 'staff.id', 'favourites.staffId')
    .select(['staff.id', 'favourites.revision', 'staff.fullName'])
    .where('userId', '=', userId);
}

async function addFavourite(transaction: Database, userId: string, staffId: string): Promise<void> {
  if (!(await transaction.selectFrom('staff').select('id').where('id', '=', staffId).executeTakeFirst())) {
    throw createNotFoundError('Staff member', staffId);
  }
  await transaction
    .insertInto('favourites')
    .values({ userId, staffId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function registerFavouriteRoutes(router: Router, { database }: Dependencies): void {
  addCollectionRoutes(router, database, favouritesContract, {
    selectManifest: (connection, user) => selectFavourites(connection, user.id),
    readRecords: (snapshot, user, ids) =>
      selectFavourites(snapshot, user.id).where('staffId', 'in', ids).execute(),
  });

  router.addWriteRoute(setFavouriteEndpoint, {
    apply: async ({ input, user, transaction }) => {
      if (input.isFavourite) {
        await addFavourite(transaction, user.id, input.id);
      } else {
        await transaction
          .deleteFrom('favourites')
          .where('userId', '=', user.id)
          .where('staffId', '=', input.id)
          .execute();
      }
    },
    respond: async ({ input, user }) => {
      const record = await selectFavourites(database, user.id)
        .where('staffId', '=', input.id)
        .executeTakeFirst();
      return { record: record ?? null, conflicts: [] };
    },
  });
}
