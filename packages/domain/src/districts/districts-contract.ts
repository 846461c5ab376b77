import { type } from 'arktype';
import { defineCollection } from '../sync/collection.ts';
import { districtIdSchema } from './district-id.ts';

const districtRecordSchema = type({ id: 'number', name: 'string', revision: 'number' });
export type DistrictRecord = typeof districtRecordSchema.infer;

export const districtsContract = defineCollection('districts', districtIdSchema, districtRecordSchema);
