const MAX_STEP_COUNT = 100;
const STEP_SIZES = [100, 500, 1000, 5000, 10_000, 50_000, 100_000];
const LARGEST_STEP_SIZE = 1_000_000;

/** Returns a range of extra payments in round steps, up to about a second `monthlyPayment`. */
export function getExtraPaymentScale(monthlyPayment: number): { step: number; max: number } {
  const step = STEP_SIZES.find((size) => monthlyPayment <= size * MAX_STEP_COUNT) ?? LARGEST_STEP_SIZE;
  const tenSteps = step * 10;
  return { step, max: Math.ceil(monthlyPayment / tenSteps) * tenSteps };
}
