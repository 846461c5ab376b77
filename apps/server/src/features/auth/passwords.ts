import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { Dependencies } from '../../dependencies.ts';
import { STAFF_COLUMNS } from '../staff/staff-columns.ts';

/** Returns the active staff member with these credentials, or null. */
export async function findStaffByCredentials(
  { database, passwordHasher }: Dependencies,
  { email, password }: { email: string; password: string },
): Promise<StaffMember | null> {
  const row = await database
    .selectFrom('staff')
    .innerJoin('passwords', 'passwords.staffId', 'staff.id')
    .select([...STAFF_COLUMNS, 'passwords.hash'])
    .where('email', '=', email)
    .where('isActive', '=', true)
    .executeTakeFirst();
  const isCorrect = await passwordHasher.verifyPassword(password, row?.hash);
  return row && isCorrect ? row : null;
}

/** Stores `password`, and revokes every session of the staff member but `keptSessionId`. */
export async function replacePassword(
  { database, passwordHasher }: Dependencies,
  { staffId, password, keptSessionId }: { staffId: string; password: string; keptSessionId: string | null },
): Promise<void> {
  const hash = await passwordHasher.hashPassword(password);
  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('passwords')
      .values({ staffId, hash })
      .onConflict((conflict) => conflict.column('staffId').doUpdateSet({ hash }))
      .execute();
    await transaction.deleteFrom('passwordResetCodes').where('staffId', '=', staffId).execute();
    await transaction
      .updateTable('sessions')
      .set({ isRevoked: true })
      .where('staffId', '=', staffId)
      .where('id', 'is distinct from', keptSessionId)
      .execute();
  });
}
