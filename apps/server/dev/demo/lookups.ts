import type { Selectable } from 'kysely';
import type { ClientRequests } from '../../src/database/generated-types.ts';
import type { DemoContext } from './demo-context.ts';

export function getTimeHoursAgo({ now }: DemoContext, hourCount: number): string {
  return new Date(now.getTime() - hourCount * 3_600_000).toISOString();
}

/** Returns the open request of the demo client with this name. */
export function getRequestByClient(
  { database }: DemoContext,
  clientName: string,
): Promise<Selectable<ClientRequests>> {
  return database
    .selectFrom('clientRequests')
    .selectAll()
    .where('clientName', '=', clientName)
    .where('status', 'in', ['active', 'postponed'])
    .executeTakeFirstOrThrow();
}

export async function readDistrictIds({ database }: DemoContext, names: string[]): Promise<number[]> {
  const districts = await database.selectFrom('districts').select(['id', 'name']).orderBy('id').execute();
  return districts.filter(({ name }) => names.includes(name)).map(({ id }) => id);
}
