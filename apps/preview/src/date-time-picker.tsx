import type { DateTimePickerProps } from '@realtor/mobile/src/adapters/date-time-picker.ts';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';

export function PreviewDateTimePicker({ mode, label, value, onChange }: DateTimePickerProps): ReactNode {
  const current = DateTime.fromJSDate(value);
  const parts = { date: current.toFormat('yyyy-MM-dd'), time: current.toFormat('HH:mm') };

  function replacePart(text: string): void {
    const picked = DateTime.fromISO(mode === 'date' ? `${text}T${parts.time}` : `${parts.date}T${text}`);
    if (picked.isValid) {
      onChange(picked.toJSDate());
    }
  }

  return (
    <input
      className="date-time-picker"
      type={mode}
      aria-label={label}
      defaultValue={parts[mode]}
      onChange={(event) => replacePart(event.target.value)}
    />
  );
}
