import { staffMemberSchema } from './staff-member.ts';

/** A person as a record names them. It is stored with the record, since the directory omits former staff. */
export const staffSummarySchema = staffMemberSchema.pick('id', 'fullName', 'avatarUrl');
export type StaffSummary = typeof staffSummarySchema.infer;
