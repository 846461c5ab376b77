import type { ReactNode } from 'react';
import { Chip, ChipRow } from './chip.tsx';
import { Field } from './field.tsx';

interface ChipFieldProps<Value> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  /** A value that is not among `options` selects none. */
  value: Value;
  onChange: (value: Value) => void;
}

/** Picks exactly one of a few options. */
export function ChipField<Value extends string | number | null>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChipFieldProps<Value>): ReactNode {
  return (
    <Field label={label}>
      <ChipRow label={label}>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            isStretched
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
