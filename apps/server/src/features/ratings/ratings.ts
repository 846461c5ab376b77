import type { Output, ParsedInput } from '@realtor/domain/api/endpoint';
import type { listRatingsEndpoint } from '@realtor/domain/ratings/endpoints';
import { getPeriod, HISTORY_MONTH_COUNT, type Rating } from '@realtor/domain/ratings/rating';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Database } from '../../database/database.ts';

/** The time zone in which a month starts first. */
const EARLIEST_TIME_ZONE = 'UTC+14';

const ORDER_BY_SORT_ORDER = {
  highestScore: sql`score DESC, full_name, id`,
  lowestScore: sql`score, full_name, id`,
  name: sql`replace(full_name, 'Ё', 'Е'), id`,
};

/** Leaves out future months, so that a mistyped year does not hide everyone's rating. */
function selectRatingsUntil(database: Database, now: Date) {
  const currentPeriod = getPeriod(DateTime.fromJSDate(now, { zone: EARLIEST_TIME_ZONE }));
  return database.selectFrom('ratings').where('period', '<=', currentPeriod);
}

export function readLatestRatings(database: Database, staffId: string, now: Date): Promise<Rating[]> {
  return selectRatingsUntil(database, now)
    .select(['period', 'score', 'light'])
    .where('staffId', '=', staffId)
    .orderBy('period', 'desc')
    .limit(HISTORY_MONTH_COUNT)
    .execute();
}

export async function listRankedSpecialists(
  database: Database,
  now: Date,
  { sortOrder, limit, offset }: ParsedInput<typeof listRatingsEndpoint>,
): Promise<Output<typeof listRatingsEndpoint>> {
  const { period } = await selectRatingsUntil(database, now)
    .select(sql<string | null>`max(period)`.as('period'))
    .executeTakeFirstOrThrow();
  if (period === null) {
    return { period, items: [], totalCount: 0 };
  }
  const specialists = database
    .selectFrom('ratings')
    .innerJoin('staff', 'staff.id', 'staffId')
    .where('period', '=', period)
    .where('isActive', '=', true);
  const { totalCount } = await specialists
    .select(sql<number>`count(*)`.as('totalCount'))
    .executeTakeFirstOrThrow();
  const items = await specialists
    .select(['id', 'fullName', 'avatarUrl', 'score', 'light'])
    .select(sql<number>`rank() OVER (ORDER BY score DESC)`.as('rank'))
    .orderBy(ORDER_BY_SORT_ORDER[sortOrder])
    .limit(limit)
    .offset(offset)
    .execute();
  return { period, items, totalCount };
}
