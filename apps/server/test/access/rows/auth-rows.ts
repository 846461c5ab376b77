import { randomUUID } from 'node:crypto';
import * as auth from '@realtor/domain/auth/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { issueResetCode } from '../../../src/features/auth/reset-codes.ts';
import { startSession } from '../../../src/features/auth/sessions.ts';
import { ALL_STAFF, defineRow, expectForAnyone } from '../access-row.ts';
import { PASSWORD } from '../roles.ts';
import type { Scenario } from '../scenario.ts';

async function createRefreshInput({ api }: Scenario, caller: StaffMember) {
  const { refreshToken } = await startSession(api.dependencies, caller);
  return { refreshToken };
}

export const AUTH_ROWS = [
  defineRow(auth.signInEndpoint, { others: 200, signedOut: 200 }, (_scenario, { email }) => ({
    email,
    password: PASSWORD,
  })),
  defineRow(auth.refreshSessionEndpoint, { others: 200, signedOut: 200 }, createRefreshInput),
  defineRow(auth.signOutEndpoint, expectForAnyone(200), createRefreshInput),
  // The address has no account, so that the job cannot replace a code that another row has issued.
  defineRow(auth.requestPasswordResetEndpoint, expectForAnyone(200), () => ({
    email: `${randomUUID()}@example.com`,
    language: 'ru' as const,
  })),
  defineRow(
    auth.confirmPasswordResetEndpoint,
    { others: 200, signedOut: 200, deactivated: 400 },
    async ({ api }, { email }) => ({
      email,
      code: (await issueResetCode(api.dependencies, email)) ?? '000000',
      password: PASSWORD,
    }),
  ),
  defineRow(auth.changePasswordEndpoint, ALL_STAFF, () => ({
    currentPassword: PASSWORD,
    newPassword: PASSWORD,
  })),
];
