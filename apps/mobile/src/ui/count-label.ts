import { formatInteger } from '@realtor/domain/formats/numbers';

/** `Active 12`, or the label alone while `count` is 0 or unknown. */
export function formatCountLabel(label: string, count: number | undefined): string {
  return count ? `${label} ${formatInteger(count)}` : label;
}
