import { crc32 } from 'node:zlib';
import * as fc from 'fast-check';

const SEED = process.env.FUZZ_SEED ?? '1';

/** Generated cases for each test. */
export const CASE_COUNT = Number(process.env.FUZZ_CASE_COUNT ?? 10);
export const TIMEOUT_MS = 60_000 + CASE_COUNT * 1_000;

/** Draws the same value for the same `FUZZ_SEED` and `caseName`. */
export async function generateValue<Value>(arbitrary: fc.Arbitrary<Value>, caseName: string): Promise<Value> {
  const [value] = await fc.sample(fc.noBias(arbitrary), { seed: crc32(`${SEED} ${caseName}`), numRuns: 1 });
  if (value === undefined) {
    throw new Error(`No value was generated for ${caseName}`);
  }
  return value;
}
