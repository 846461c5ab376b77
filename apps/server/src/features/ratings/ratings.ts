import type { Output, ParsedInput } from '@realtor/domain/api/endpoint';
import type { listRatingsEndpoint } from '@realtor/domain/ratings/endpoints';
import { getPeriod, HISTORY_MONTH_COUNT, type Rating } from '@realtor/domain/ratings/rating';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Database } from '../../database/database.ts';
import { selectRowCount } from '../../database/row-counts.ts';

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

/** `row_counts` includes former staff, so their ratings are subtracted. */
async function countActiveStaffByScore(
  database: Database,
  period: string,
): Promise<{ score: number; count: number }[]> {
  const everyone = selectRowCount('ratings')
    .select(sql`subcategory::smallint`.as('score'))
    .where('category', '=', period)
    .groupBy('subcategory');
  const { rows } = await sql<{ score: number; count: number }>`
    SELECT score, everyone.row_count - coalesce(former.count, 0) AS count
    FROM ${everyone} AS everyone
    LEFT JOIN (
      SELECT score, count(*) FROM ratings JOIN staff ON staff.id = staff_id
      WHERE period = ${period} AND NOT is_active GROUP BY score
    ) AS former USING (score)
  `.execute(database);
  return rows;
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
  const page = database
    .selectFrom('ratings')
    .innerJoin('staff', 'staff.id', 'staffId')
    .select(['id', 'fullName', 'avatarUrl', 'score', 'light'])
    .where('period', '=', period)
    .where('isActive', '=', true)
    .orderBy(ORDER_BY_SORT_ORDER[sortOrder])
    .limit(limit)
    .offset(offset);
  const [specialists, scoreCounts] = await Promise.all([
    page.execute(),
    countActiveStaffByScore(database, period),
  ]);
  const countAbove = (score: number): number =>
    scoreCounts.reduce((sum, row) => (row.score > score ? sum + row.count : sum), 0);
  const items = specialists.map((specialist) => ({ ...specialist, rank: countAbove(specialist.score) + 1 }));
  return { period, items, totalCount: countAbove(-Infinity) };
}
