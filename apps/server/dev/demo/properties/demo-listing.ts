import type { Insertable } from 'kysely';
import type { Properties } from '../../../src/database/generated-types.ts';

/** A listing before its district is resolved and its dates are assigned. */
export interface DemoListing extends Omit<Insertable<Properties>, 'districtId'> {
  id: string;
  districtName: string;
  /** The exterior photo of its building or house. */
  exteriorPhotoName?: string;
  /** Replaces the photos that would be picked for it. */
  photoNames?: string[];
}

/** Square metres by room count, as printed on the demo plans. */
export const PLAN_AREAS = { 0: 30.3, 1: 42.7, 2: 59.2, 3: 82.6, 4: 106.8 };
export type PlanRoomCount = keyof typeof PLAN_AREAS;

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
