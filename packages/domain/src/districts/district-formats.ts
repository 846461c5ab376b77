import { NO_BREAK_SPACE } from '../formats/numbers.ts';

/** `Khamovniki, Presnensky +1`: the first `maxNameCount` names, and a count of the rest. */
export function formatDistrictNames(names: readonly string[], maxNameCount: number): string {
  const listedNames = names.slice(0, maxNameCount).join(', ');
  return names.length > maxNameCount
    ? `${listedNames}${NO_BREAK_SPACE}+${names.length - maxNameCount}`
    : listedNames;
}
