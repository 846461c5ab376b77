import { type } from 'arktype';

/** The range of the column `districts.id`. */
export const districtIdSchema = type('0 < number.integer <= 2147483647');
