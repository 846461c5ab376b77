import { formatIsoDate } from '@realtor/domain/formats/dates';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { DateTimeField } from '../../ui/date-time-field.tsx';

interface IsoDateFieldProps {
  label: string;
  /** A calendar day in the device's time zone: `2027-01-12`. */
  value: string | null;
  onChange: (value: string) => void;
  error?: string;
  hint?: string;
}

export function IsoDateField({ value, onChange, ...props }: IsoDateFieldProps): ReactNode {
  return (
    <DateTimeField
      {...props}
      mode="date"
      value={value === null ? null : DateTime.fromISO(value).set({ hour: 12 }).toJSDate()}
      onChange={(date) => onChange(formatIsoDate(DateTime.fromJSDate(date)))}
    />
  );
}
