import { createNotFoundError } from '@realtor/domain/api/api-error';
import {
  checkKnownClientEndpoint,
  clientRequestsContract,
  getRequestEndpoint,
  searchRequestsEndpoint,
} from '@realtor/domain/client-requests/endpoints';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { addCollectionRoutes } from '../sync/collection-routes.ts';
import { findColleaguesOfClient } from './known-clients.ts';
import { canReadRequest } from './request-access.ts';
import { isOwnedBy, readRequests } from './request-records.ts';
import { searchRequests } from './search-requests.ts';
import { addRequestWriteRoutes } from './write-routes.ts';

export function registerClientRequestRoutes(router: Router, dependencies: Dependencies): void {
  addCollectionRoutes(router, dependencies.database, clientRequestsContract, {
    selectManifest: (database, user) =>
      database.selectFrom('clientRequests').select(['id', 'revision']).where(isOwnedBy(user)),
    readRecords: (snapshot, user, ids) =>
      readRequests({ ...dependencies, database: snapshot }, ids, isOwnedBy(user)),
  });

  router.addRoute(getRequestEndpoint, async ({ input, user }) => {
    const [request] = await readRequests(dependencies, [input.id], canReadRequest(user));
    if (!request) {
      throw createNotFoundError('Request', input.id);
    }
    return request;
  });

  router.addRoute(searchRequestsEndpoint, ({ input, user }) =>
    searchRequests(dependencies.database, user, input),
  );

  router.addRoute(checkKnownClientEndpoint, async ({ input, user }) => ({
    colleagueNames: await findColleaguesOfClient(dependencies, user, input.phone),
  }));

  addRequestWriteRoutes(router, dependencies);
}
