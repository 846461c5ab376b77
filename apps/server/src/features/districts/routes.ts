import { districtsContract } from '@realtor/domain/districts/districts-contract';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { addCollectionRoutes } from '../sync/collection-routes.ts';

export function registerDistrictRoutes(router: Router, dependencies: Dependencies): void {
  addCollectionRoutes(router, dependencies.database, districtsContract, {
    selectManifest: (database) => database.selectFrom('districts').select(['id', 'revision']),
    readRecords: (snapshot, _user, ids) =>
      snapshot.selectFrom('districts').select(['id', 'name', 'revision']).where('id', 'in', ids).execute(),
  });
}
