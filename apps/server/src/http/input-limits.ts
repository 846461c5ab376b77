import { ApiError } from '@realtor/domain/api/api-error';

export const MAX_BODY_BYTES = 128 * 1024;
export const MAX_INPUT_DEPTH = 10;
/** Twice the largest valid input, which is a full sync batch. */
export const MAX_INPUT_VALUE_COUNT = 1_000;

/** Runs before validation, which would otherwise build an issue for each of thousands of invalid values. */
export function assertWithinInputLimits(input: object): void {
  let valueCount = 0;

  function countValues(container: object, depth: number): void {
    if (depth > MAX_INPUT_DEPTH) {
      throw new ApiError(413, 'too_large', `The input is nested more than ${MAX_INPUT_DEPTH} levels deep`);
    }
    const values: unknown[] = Object.values(container);
    valueCount += values.length;
    if (valueCount > MAX_INPUT_VALUE_COUNT) {
      throw new ApiError(413, 'too_large', `The input holds more than ${MAX_INPUT_VALUE_COUNT} values`);
    }
    for (const value of values) {
      if (typeof value === 'object' && value !== null) {
        countValues(value, depth + 1);
      }
    }
  }

  countValues(input, 1);
}
