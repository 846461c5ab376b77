import type { Selectable } from 'kysely';
import { DateTime } from 'luxon';
import type { ClientRequests } from '../../src/database/generated-types.ts';
import type { DemoContext } from './demo-context.ts';

const WORKING_DAY = { firstHour: 9, hourCount: 11 };

/** Returns a past time within working hours. Each 24 of `hourCount` span one working day, so order is kept. */
export function getTimeHoursAgo({ now }: DemoContext, hourCount: number): string {
  const dayStart = DateTime.fromJSDate(now).startOf('day').set({ hour: WORKING_DAY.firstHour });
  const elapsedHours = DateTime.fromJSDate(now).diff(dayStart).as('hours');
  const elapsedFraction = Math.min(Math.max(elapsedHours / WORKING_DAY.hourCount, 0), 1);
  const dayOffset = elapsedFraction - hourCount / 24;
  const days = Math.floor(dayOffset);
  const minutes = Math.floor((dayOffset - days) * WORKING_DAY.hourCount * 60);
  return dayStart.plus({ days, minutes }).toJSDate().toISOString();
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
