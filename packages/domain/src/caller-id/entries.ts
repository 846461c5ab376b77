import type { StaffMember } from '../staff/staff-member.ts';

const MAX_LABEL_LENGTH = 120;

export interface Caller {
  /** E.164 */
  phone: string;
  label: string;
}

export function toStaffCaller({
  phone,
  fullName,
  department,
}: Pick<StaffMember, 'phone' | 'fullName' | 'department'>): Caller {
  return { phone, label: `${fullName} · ${department}` };
}

/**
 * Returns the file that the iOS extension and the Android service read: one `<digits>\t<label>` line per number.
 * iOS refuses the whole list unless its numbers strictly ascend, so callers who share a number share a line.
 */
export function serializeCallerIdEntries(callers: readonly Caller[]): string {
  const labelsByNumber = new Map<number, string>();
  for (const { phone, label } of callers) {
    // E.164 has at most 15 digits, which a double holds exactly.
    const number = Number(phone.slice(1));
    const earlierLabels = labelsByNumber.get(number);
    labelsByNumber.set(number, earlierLabels === undefined ? label : `${earlierLabels}, ${label}`);
  }
  return [...labelsByNumber]
    .sort(([first], [second]) => first - second)
    .map(([number, label]) => `${number}\t${toSingleLine(label)}\n`)
    .join('');
}

function toSingleLine(label: string): string {
  const line = label.replace(/\s+/g, ' ');
  return line.length > MAX_LABEL_LENGTH ? Array.from(line).slice(0, MAX_LABEL_LENGTH).join('') : line;
}
