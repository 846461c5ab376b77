import { randomUUID } from 'node:crypto';
import * as mortgages from '@realtor/domain/mortgages/endpoints';
import { ALL_STAFF, defineRow, PAGE } from '../access-row.ts';
import { REQUEST_OWNER_ONLY } from './request-rows.ts';

export const MORTGAGE_ROWS = [
  defineRow(mortgages.listApplicationsEndpoint, ALL_STAFF, () => ({ ...PAGE, status: 'submitted' as const })),
  defineRow(
    mortgages.listApplicationsEndpoint,
    ALL_STAFF,
    () => ({ status: 'approved' as const }),
    'decided',
  ),
  defineRow(mortgages.countApplicationsEndpoint, ALL_STAFF, () => ({})),
  defineRow(
    mortgages.getApplicationEndpoint,
    { owner: 200, manager: 200, broker: 200, lawyer: 200, others: 404 },
    ({ referredClient }) => ({ id: referredClient.applicationId }),
  ),
  defineRow(
    mortgages.getApplicationEndpoint,
    { owner: 200, manager: 200, broker: 200, others: 404 },
    ({ privateClient }) => ({ id: privateClient.applicationId }),
    'decided',
  ),
  defineRow(mortgages.submitApplicationEndpoint, REQUEST_OWNER_ONLY, ({ referredClient, programId }) => ({
    id: randomUUID(),
    requestId: referredClient.requestId,
    programId,
    price: 10_000_000,
    downPayment: 2_000_000,
    termYears: 20,
    borrowerCategory: 'family' as const,
    quotedRate: 12,
  })),
  defineRow(
    mortgages.decideApplicationEndpoint,
    { broker: 200, owner: 403, manager: 403, lawyer: 403, others: 404 },
    ({ referredClient }) => ({
      id: referredClient.applicationId,
      status: 'rejected' as const,
      note: 'Low income',
    }),
  ),
];
