import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { createStaff } from '../factories/staff.ts';
import type { TestBackend } from '../test-backend.ts';

export const ACTIVE_ROLES = [
  'owner',
  'otherAgent',
  'admin',
  'drafter',
  'broker',
  'lawyer',
  'manager',
] as const;
export const ROLES = [...ACTIVE_ROLES, 'deactivated', 'signedOut'] as const;
export type Role = (typeof ROLES)[number];

export const PASSWORD = 'marker-password';

/** `signedOut` is the owner without a token, and `deactivated` a manager, so that only their state bars them. */
export async function createStaffByRole(api: TestBackend): Promise<Record<Role, StaffMember>> {
  const password = PASSWORD;
  const owner = await createStaff(api, { password });
  return {
    owner,
    otherAgent: await createStaff(api, { password }),
    admin: await createStaff(api, { password, role: 'admin' }),
    drafter: await createStaff(api, { password, role: 'staff', officeRole: 'drafter' }),
    broker: await createStaff(api, { password, role: 'staff', officeRole: 'broker' }),
    lawyer: await createStaff(api, { password, role: 'staff', officeRole: 'lawyer' }),
    manager: await createStaff(api, { password, role: 'staff', officeRole: 'manager' }),
    deactivated: await createStaff(api, { password, role: 'staff', officeRole: 'manager', isActive: false }),
    signedOut: owner,
  };
}
