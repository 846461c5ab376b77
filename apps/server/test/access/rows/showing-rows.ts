import { randomUUID } from 'node:crypto';
import * as showings from '@realtor/domain/showings/endpoints';
import { createShowing, getTimeInHours } from '../../factories/showings.ts';
import { ALL_STAFF, defineRow, OWNER_ONLY } from '../access-row.ts';
import type { Scenario } from '../scenario.ts';
import { REQUEST_OWNER_ONLY } from './request-rows.ts';

function createFields({ propertyId }: Scenario) {
  return { propertyId, startsAt: getTimeInHours(2), address: '5 Arbat St', reminderMin: 30, notes: 'Keys' };
}

export const SHOWING_ROWS = [
  defineRow(showings.createShowingEndpoint, ALL_STAFF, (scenario) => ({
    ...createFields(scenario),
    id: randomUUID(),
    ageMs: 0,
  })),
  defineRow(
    showings.createShowingEndpoint,
    REQUEST_OWNER_ONLY,
    (scenario) => ({
      ...createFields(scenario),
      id: randomUUID(),
      requestId: scenario.referredClient.requestId,
    }),
    'for a request',
  ),
  defineRow(showings.editShowingEndpoint, OWNER_ONLY, (scenario) => ({
    id: scenario.referredClient.showingId,
    changes: createFields(scenario),
    previous: createFields(scenario),
    ageMs: 0,
  })),
  defineRow(
    showings.editShowingEndpoint,
    REQUEST_OWNER_ONLY,
    async ({ api, referredClient }, caller) => ({
      id: (await createShowing(api, { ownerId: caller.id })).id,
      changes: { requestId: referredClient.requestId },
    }),
    "linking the caller's showing to a request",
  ),
  defineRow(showings.cancelShowingEndpoint, OWNER_ONLY, ({ referredClient }) => ({
    id: referredClient.showingId,
    ageMs: 0,
  })),
  defineRow(showings.recordShowingResultEndpoint, OWNER_ONLY, async ({ api, staff }) => ({
    id: (await createShowing(api, { ownerId: staff.owner.id, startsAt: getTimeInHours(-1) })).id,
    outcome: 'liked' as const,
    resultNote: 'Wants a second visit',
    ageMs: 0,
  })),
];
