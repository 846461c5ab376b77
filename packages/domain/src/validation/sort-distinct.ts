/** Returns the one spelling of a set of numbers, so that equal sets compare equal as arrays. */
export function sortDistinct(values: number[]): number[] {
  return [...new Set(values)].sort((first, second) => first - second);
}
