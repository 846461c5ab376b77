import { randomUUID } from 'node:crypto';
import * as selections from '@realtor/domain/selections/endpoints';
import { ALL_STAFF, defineRow, OWNER_ONLY, PAGE } from '../access-row.ts';
import type { Scenario } from '../scenario.ts';
import { REQUEST_OWNER_ONLY } from './request-rows.ts';

function createFields({ propertyId }: Scenario) {
  return { id: randomUUID(), propertyIds: [propertyId], message: 'Have a look', language: 'ru' as const };
}

function getSelectionInput({ referredClient }: Scenario) {
  return { id: referredClient.selectionId };
}

export const SELECTION_ROWS = [
  defineRow(selections.listSelectionsEndpoint, ALL_STAFF, () => PAGE),
  defineRow(selections.previewSelectionEndpoint, ALL_STAFF, ({ propertyId }) => ({
    propertyIds: [propertyId],
  })),
  defineRow(selections.createSelectionEndpoint, ALL_STAFF, createFields),
  defineRow(
    selections.createSelectionEndpoint,
    REQUEST_OWNER_ONLY,
    (scenario) => ({ ...createFields(scenario), requestId: scenario.referredClient.requestId }),
    'for a request',
  ),
  defineRow(selections.markSelectionSharedEndpoint, OWNER_ONLY, getSelectionInput),
  defineRow(selections.emailSelectionEndpoint, OWNER_ONLY, getSelectionInput),
  defineRow(selections.revokeSelectionEndpoint, OWNER_ONLY, getSelectionInput),
];
