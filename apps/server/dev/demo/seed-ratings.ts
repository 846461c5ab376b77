import { getPeriod, listHistoryPeriods, MAX_SCORE } from '@realtor/domain/ratings/rating';
import { DateTime } from 'luxon';
import type { DemoContext } from './demo-context.ts';

/** The earliest month first. */
const AGENT_SCORES = [34, 42, 71, 58, 49, 55];

const LATEST_SCORES_BY_NAME = new Map([
  ['Olga Sokolova', 94],
  ['Sergei Abramov', 88],
  ['Mikhail Borisov', 71],
  ['Marina Ilyina', 54],
  ['Viktor Demidov', 52],
  ['Oleg Bystrov', 47],
  ['Ekaterina Egorova', 47],
  ['Alina Frolova', 44],
  ['Pavel Gromov', 41],
  ['Sofia Romanova', 38],
  ['Ksenia Denisova', 32],
  ['Timur Karimov', 27],
]);

/** How each month differs from the latest one, the earliest first. */
const SCORE_OFFSETS = [-9, -3, 4, -6, 2, 0];

export async function seedRatings({ database, staffIds, now }: DemoContext): Promise<void> {
  const periods = listHistoryPeriods(getPeriod(DateTime.fromJSDate(now)));
  const staff = await database.selectFrom('staff').select(['id', 'fullName']).execute();

  const scoresByStaffId = new Map([[staffIds.agent, AGENT_SCORES]]);
  for (const { id, fullName } of staff) {
    const latestScore = LATEST_SCORES_BY_NAME.get(fullName);
    if (latestScore !== undefined) {
      scoresByStaffId.set(
        id,
        SCORE_OFFSETS.map((offset) => Math.min(latestScore + offset, MAX_SCORE)),
      );
    }
  }

  const rows = [...scoresByStaffId].flatMap(([staffId, scores]) =>
    periods.map((period, index) => ({ staffId, period, score: scores[index] ?? 0 })),
  );
  await database.insertInto('ratings').values(rows).execute();
}
