import { type } from 'arktype';
import { defineCollection } from '../sync/collection.ts';

const districtRecordSchema = type({ id: 'number', name: 'string', revision: 'number' });
export type DistrictRecord = typeof districtRecordSchema.infer;

export const districtsContract = defineCollection(
  'districts',
  type('0 < number.integer <= 2147483647'),
  districtRecordSchema,
);
