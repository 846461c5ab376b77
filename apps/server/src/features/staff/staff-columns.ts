/** The columns of `StaffMember`. */
export const STAFF_COLUMNS = [
  'staff.id',
  'staff.fullName',
  'staff.email',
  'staff.phone',
  'staff.department',
  'staff.position',
  'staff.role',
  'staff.officeRole',
  'staff.avatarUrl',
] as const;
