import { getPropertyEndpoint } from '@realtor/domain/properties/property-detail';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getPropertyDetail } from './property-detail.ts';

export function registerPropertyRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(getPropertyEndpoint, ({ input, user }) =>
    getPropertyDetail(dependencies, input.id, user.id),
  );
}
