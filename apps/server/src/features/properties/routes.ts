import { createNotFoundError } from '@realtor/domain/api/api-error';
import { getPropertyEndpoint } from '@realtor/domain/properties/property-detail';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { readPropertyDetail } from './property-detail.ts';

export function registerPropertyRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(getPropertyEndpoint, async ({ input: { id }, user }) => {
    const property = await readPropertyDetail(dependencies, id, user.id);
    if (!property) {
      throw createNotFoundError('Property', id);
    }
    return property;
  });
}
