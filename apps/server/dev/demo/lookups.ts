import type { DemoContext } from './demo-context.ts';

export function getTimeHoursAgo({ now }: DemoContext, hourCount: number): string {
  return new Date(now.getTime() - hourCount * 3_600_000).toISOString();
}

/** Returns the open request of the demo client with this name. */
export function getRequestByClient(
  { database }: DemoContext,
  clientName: string,
): Promise<{ id: string; ownerId: string }> {
  return database
    .selectFrom('clientRequests')
    .select(['id', 'ownerId'])
    .where('clientName', '=', clientName)
    .where('status', 'in', ['active', 'postponed'])
    .executeTakeFirstOrThrow();
}
