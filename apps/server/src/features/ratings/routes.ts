import { getOwnRatingEndpoint, listRatingsEndpoint } from '@realtor/domain/ratings/endpoints';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { listRankedSpecialists, readLatestRatings } from './ratings.ts';

export function registerRatingRoutes(router: Router, { database, getNow }: Dependencies): void {
  router.addRoute(getOwnRatingEndpoint, async ({ user }) => ({
    ratings: await readLatestRatings(database, user.id, getNow()),
  }));

  router.addRoute(listRatingsEndpoint, ({ input }) => listRankedSpecialists(database, getNow(), input));
}
