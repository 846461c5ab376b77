import { createNotFoundError } from '@realtor/domain/api/api-error';
import {
  getDevelopmentEndpoint,
  listDevelopmentPropertiesEndpoint,
} from '@realtor/domain/developments/endpoints';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { readPropertyCards } from '../properties/property-cards.ts';
import { listDevelopmentPropertyIds, readDevelopmentSummary, readUnits } from './read-development.ts';

export function registerDevelopmentRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.addRoute(getDevelopmentEndpoint, async ({ input: { id } }) => {
    const summary = await readDevelopmentSummary(dependencies, id);
    if (!summary) {
      throw createNotFoundError('Development', id);
    }
    return { ...summary, units: await readUnits(database, id) };
  });

  router.addRoute(listDevelopmentPropertiesEndpoint, async ({ input: { id, ...page } }) => {
    const { items: propertyIds, totalCount } = await listDevelopmentPropertyIds(database, id, page);
    return { items: await readPropertyCards(dependencies, propertyIds), totalCount };
  });
}
