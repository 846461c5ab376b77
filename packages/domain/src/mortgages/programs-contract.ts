import { defineCollection } from '../sync/collection.ts';
import { idSchema } from '../validation/field-schemas.ts';
import { mortgageProgramSchema } from './program.ts';

export const programsContract = defineCollection('mortgage-programs', idSchema, mortgageProgramSchema);
