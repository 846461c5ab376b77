import { getHealthEndpoint } from '@realtor/domain/health/endpoints';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';

export function registerHealthRoutes(router: Router, { database }: Dependencies): void {
  router.addPublicRoute(getHealthEndpoint, async () => {
    await sql`SELECT 1`.execute(database);
    return { status: 'ok' as const };
  });
}
