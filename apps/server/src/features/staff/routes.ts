import { staffContract } from '@realtor/domain/staff/staff-contract';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { addCollectionRoutes } from '../sync/collection-routes.ts';
import { STAFF_COLUMNS } from './staff-columns.ts';

function selectActiveStaff(database: Database) {
  return database.selectFrom('staff').where('isActive', '=', true);
}

export function registerStaffRoutes(router: Router, dependencies: Dependencies): void {
  addCollectionRoutes(router, dependencies.database, staffContract, {
    selectManifest: (database) => selectActiveStaff(database).select(['id', 'revision']),
    readRecords: (snapshot, _user, ids) =>
      selectActiveStaff(snapshot)
        .select([...STAFF_COLUMNS, 'revision'])
        .where('id', 'in', ids)
        .execute(),
  });
}
