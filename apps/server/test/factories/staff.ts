import { randomUUID } from 'node:crypto';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { Insertable } from 'kysely';
import type { Staff } from '../../src/database/generated-types.ts';
import { STAFF_COLUMNS } from '../../src/features/staff/staff-columns.ts';
import type { TestBackend } from '../test-backend.ts';

export async function createStaff(
  { database, dependencies }: TestBackend,
  { password, ...overrides }: Partial<Insertable<Staff>> & { password?: string } = {},
): Promise<StaffMember> {
  const staff = await database
    .insertInto('staff')
    .values({
      fullName: 'Test Agent',
      email: `${randomUUID()}@example.com`,
      phone: '+79160000000',
      department: 'Sales',
      position: 'Agent',
      ...overrides,
    })
    .returning(STAFF_COLUMNS)
    .executeTakeFirstOrThrow();
  if (password !== undefined) {
    const hash = await dependencies.passwordHasher.hashPassword(password);
    await database.insertInto('passwords').values({ staffId: staff.id, hash }).execute();
  }
  return staff;
}
