import { DateTime } from 'luxon';
import type { Showing } from './showing.ts';

const MINUTE_MS = 60_000;

/** Two showings that start at most this far apart get a warning. */
export const MIN_GAP_MIN = 30;

type ScheduleEntry = Pick<Showing, 'id' | 'status' | 'startsAt'>;

export interface ShowingSection<Entry> {
  /** The section's ISO date in the device's time zone, or null for "Needs a result". */
  date: string | null;
  showings: Entry[];
}

export function hasStarted({ startsAt }: Pick<Showing, 'startsAt'>, now: Date): boolean {
  return Date.parse(startsAt) <= now.getTime();
}

export function needsResult(showing: ScheduleEntry, now: Date): boolean {
  return showing.status === 'scheduled' && hasStarted(showing, now);
}

export function getMinutesUntilStart({ startsAt }: Pick<Showing, 'startsAt'>, now: Date): number {
  return Math.ceil((Date.parse(startsAt) - now.getTime()) / MINUTE_MS);
}

function sortByStart<Entry extends ScheduleEntry>(showings: Entry[]): Entry[] {
  return showings
    .map((showing) => ({ showing, startMs: Date.parse(showing.startsAt) }))
    .sort(
      (first, second) => first.startMs - second.startMs || (first.showing.id < second.showing.id ? -1 : 1),
    )
    .map(({ showing }) => showing);
}

/** Returns the scheduled showings that have not started, the nearest first. */
export function selectUpcoming<Entry extends ScheduleEntry>(showings: readonly Entry[], now: Date): Entry[] {
  return sortByStart(
    showings.filter((showing) => showing.status === 'scheduled' && !hasStarted(showing, now)),
  );
}

/** Returns the started showings without a result, the oldest first. */
export function selectNeedingResult<Entry extends ScheduleEntry>(
  showings: readonly Entry[],
  now: Date,
): Entry[] {
  return sortByStart(showings.filter((showing) => needsResult(showing, now)));
}

/** Returns the done and cancelled showings, the latest first. */
export function selectCompleted<Entry extends ScheduleEntry>(showings: readonly Entry[]): Entry[] {
  return sortByStart(showings.filter(({ status }) => status !== 'scheduled')).reverse();
}

/** Avoids luxon, which takes several times as long over an agent's whole history. */
function toLocalIsoDate(timestamp: string): string {
  const time = new Date(timestamp);
  return new Date(time.getTime() - time.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 10);
}

/** Splits `sortedShowings` into one section per calendar day, keeping their order. */
export function groupByDay<Entry extends ScheduleEntry>(sortedShowings: Entry[]): ShowingSection<Entry>[] {
  const sections: ShowingSection<Entry>[] = [];
  for (const showing of sortedShowings) {
    const date = toLocalIsoDate(showing.startsAt);
    const lastSection = sections.at(-1);
    if (lastSection?.date === date) {
      lastSection.showings.push(showing);
    } else {
      sections.push({ date, showings: [showing] });
    }
  }
  return sections;
}

/** Returns "Needs a result" when it has entries, then one section per day. */
export function groupScheduled<Entry extends ScheduleEntry>(
  showings: readonly Entry[],
  now: Date,
): ShowingSection<Entry>[] {
  const needingResult = selectNeedingResult(showings, now);
  const days = groupByDay(selectUpcoming(showings, now));
  return needingResult.length > 0 ? [{ date: null, showings: needingResult }, ...days] : days;
}

/** Returns the other scheduled showing nearest to `target`, if it starts within `MIN_GAP_MIN` of it. */
export function findNearbyShowing<Entry extends ScheduleEntry>(
  showings: readonly Entry[],
  target: { id: string | null; startsAt: string },
): Entry | undefined {
  const getGapMs = ({ startsAt }: Entry): number =>
    Math.abs(Date.parse(startsAt) - Date.parse(target.startsAt));
  return showings
    .filter((showing) => showing.id !== target.id && showing.status === 'scheduled')
    .filter((showing) => getGapMs(showing) <= MIN_GAP_MIN * MINUTE_MS)
    .sort((first, second) => getGapMs(first) - getGapMs(second))[0];
}

/** Returns when the reminder of a showing is due, or null when it has none. */
export function getReminderTime({
  startsAt,
  reminderMin,
}: Pick<Showing, 'startsAt' | 'reminderMin'>): Date | null {
  return reminderMin === null ? null : new Date(Date.parse(startsAt) - reminderMin * MINUTE_MS);
}

export function hasReminderPassed(showing: Pick<Showing, 'startsAt' | 'reminderMin'>, now: Date): boolean {
  const reminderTime = getReminderTime(showing);
  return reminderTime !== null && reminderTime <= now;
}

const WORKING_HOURS = { first: 9, last: 20 };

/** Proposes a start for a new showing: a full working hour whose default reminder is still ahead. */
export function suggestStartTime(now: Date): Date {
  const candidate = DateTime.fromJSDate(now).startOf('hour').plus({ hours: 2 });
  if (candidate.hour > WORKING_HOURS.last) {
    return candidate.plus({ days: 1 }).set({ hour: WORKING_HOURS.first }).toJSDate();
  }
  return candidate.set({ hour: Math.max(candidate.hour, WORKING_HOURS.first) }).toJSDate();
}
