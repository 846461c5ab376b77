import { createNotFoundError } from '@realtor/domain/api/api-error';
import {
  countApplicationsEndpoint,
  decideApplicationEndpoint,
  getApplicationEndpoint,
  listApplicationsEndpoint,
  submitApplicationEndpoint,
} from '@realtor/domain/mortgages/endpoints';
import { programsContract } from '@realtor/domain/mortgages/programs-contract';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { addCollectionRoutes } from '../sync/collection-routes.ts';
import { selectActivePrograms } from './programs.ts';
import { countApplications, findApplication, listApplications } from './read-applications.ts';
import { decideApplication, submitApplication } from './write-applications.ts';

export function registerMortgageRoutes(router: Router, { database, getNow }: Dependencies): void {
  addCollectionRoutes(router, database, programsContract, {
    selectManifest: selectActivePrograms,
    readRecords: (snapshot, _user, ids) => selectActivePrograms(snapshot).where('id', 'in', ids).execute(),
  });

  router.addRoute(listApplicationsEndpoint, async ({ user, input }) => {
    const [items, counts] = await Promise.all([
      listApplications(database, user, input),
      countApplications(database, user),
    ]);
    return { items, totalCount: counts[input.status] };
  });

  router.addRoute(countApplicationsEndpoint, ({ user }) => countApplications(database, user));

  router.addRoute(getApplicationEndpoint, async ({ user, input }) => {
    const application = await findApplication(database, user, input.id);
    if (!application) {
      throw createNotFoundError('Application', input.id);
    }
    return application;
  });

  router.addWriteRoute(submitApplicationEndpoint, {
    apply: ({ transaction, user, input }) => submitApplication(transaction, user, input, getNow()),
    respond: ({ user, input }) => findApplication(database, user, input.id),
  });

  router.addWriteRoute(decideApplicationEndpoint, {
    apply: ({ transaction, user, input }) => decideApplication(transaction, user, input, getNow()),
    respond: ({ user, input }) => findApplication(database, user, input.id),
  });
}
