import { defineCollection } from '../sync/collection.ts';
import { idSchema } from '../validation/field-schemas.ts';
import { staffMemberSchema } from './staff-member.ts';

const staffRecordSchema = staffMemberSchema.and({ revision: 'number' });
export type StaffRecord = typeof staffRecordSchema.infer;

/** Every active staff member. */
export const staffContract = defineCollection('staff', idSchema, staffRecordSchema);
