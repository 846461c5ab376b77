import { type } from 'arktype';

export const officeRoleSchema = type("'drafter' | 'broker' | 'lawyer' | 'manager'");
export type OfficeRole = typeof officeRoleSchema.infer;

export const staffMemberSchema = type({
  id: 'string',
  fullName: 'string',
  email: 'string',
  phone: 'string',
  department: 'string',
  position: 'string',
  role: "'agent' | 'staff' | 'admin'",
  officeRole: officeRoleSchema.or('null'),
  avatarUrl: 'string | null',
});
export type StaffMember = typeof staffMemberSchema.infer;

/** Role `admin` has an agent's rights in the app. */
export function hasAgentRights({ role }: Pick<StaffMember, 'role'>): boolean {
  return role !== 'staff';
}
