import type { ReactNode } from 'react';
import { Chip, ChipRow } from './chip.tsx';
import { Field } from './field.tsx';

interface ChipFieldProps<Value> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** Picks exactly one of a few options. */
export function ChipField<Value extends string>({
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
            key={option}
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
