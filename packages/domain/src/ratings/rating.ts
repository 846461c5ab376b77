import { type } from 'arktype';
import { DateTime } from 'luxon';
import { formatIsoDate } from '../formats/dates.ts';
import { staffSummarySchema } from '../staff/staff-summary.ts';

export const MAX_SCORE = 100;
export const HISTORY_MONTH_COUNT = 6;

/** The generated column `ratings.light` has the same thresholds. */
export const MIN_SCORES = { yellow: 40, green: 70 };

export const lightSchema = type("'red' | 'yellow' | 'green'");
export type Light = typeof lightSchema.infer;

export const ratingSchema = type({
  /** `YYYY-MM` */
  period: 'string',
  score: 'number',
  light: lightSchema,
});
export type Rating = typeof ratingSchema.infer;

export const rankedSpecialistSchema = staffSummarySchema.merge({
  /** Equal scores share a rank. */
  rank: 'number',
  score: 'number',
  light: lightSchema,
});
export type RankedSpecialist = typeof rankedSpecialistSchema.infer;

export const RATING_SORT_ORDERS = ['highestScore', 'lowestScore', 'name'] as const;
export type RatingSortOrder = (typeof RATING_SORT_ORDERS)[number];

/** Returns the next better light and the points that `score` lacks for it, or null for a green score. */
export function findNextLight(score: number): { light: 'yellow' | 'green'; pointCount: number } | null {
  if (score >= MIN_SCORES.green) {
    return null;
  }
  const light = score >= MIN_SCORES.yellow ? 'green' : 'yellow';
  return { light, pointCount: MIN_SCORES[light] - score };
}

export function getPeriod(date: DateTime): string {
  return formatIsoDate(date).slice(0, 'YYYY-MM'.length);
}

/** Returns the periods that the history shows, the earliest first and `lastPeriod` last. */
export function listHistoryPeriods(lastPeriod: string): string[] {
  const lastMonth = DateTime.fromISO(lastPeriod);
  return Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) =>
    getPeriod(lastMonth.minus({ months: HISTORY_MONTH_COUNT - 1 - index })),
  );
}
