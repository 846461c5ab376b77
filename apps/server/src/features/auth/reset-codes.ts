import { createHmac, randomInt } from 'node:crypto';
import {
  MAX_RESET_ATTEMPT_COUNT,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
} from '@realtor/domain/auth/credentials';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { Dependencies } from '../../dependencies.ts';
import { STAFF_COLUMNS } from '../staff/staff-columns.ts';

/** Keyed, because a million codes could be tried against a plain hash in a stolen backup. */
function hashCode(secret: string, email: string, code: string): string {
  return createHmac('sha256', secret).update(`reset-code:${email}:${code}`).digest('hex');
}

/** Replaces the reset code of the active account at `email` and returns it, or null without such an account. */
export async function issueResetCode(
  { database, configuration, getNow }: Dependencies,
  email: string,
): Promise<string | null> {
  const staff = await database
    .selectFrom('staff')
    .select('id')
    .where('email', '=', email)
    .where('isActive', '=', true)
    .executeTakeFirst();
  if (!staff) {
    return null;
  }
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const row = {
    staffId: staff.id,
    codeHash: hashCode(configuration.jwtSecret, email, code),
    attemptCount: 0,
    expiresAt: new Date(getNow().getTime() + RESET_CODE_LIFETIME_MINUTES * 60_000).toISOString(),
  };
  await database
    .insertInto('passwordResetCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('staffId').doUpdateSet(row))
    .execute();
  return code;
}

/** Uses up one attempt, and returns the staff member if `code` is their current code. */
export async function checkResetCode(
  { database, configuration, getNow }: Dependencies,
  { email, code }: { email: string; code: string },
): Promise<StaffMember | null> {
  const row = await database
    .updateTable('passwordResetCodes')
    .from('staff')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .whereRef('staff.id', '=', 'passwordResetCodes.staffId')
    .where('staff.email', '=', email)
    .where('staff.isActive', '=', true)
    .where('attemptCount', '<', MAX_RESET_ATTEMPT_COUNT)
    .where('expiresAt', '>', getNow().toISOString())
    .returning([...STAFF_COLUMNS, 'codeHash'])
    .executeTakeFirst();
  return row?.codeHash === hashCode(configuration.jwtSecret, email, code) ? row : null;
}
