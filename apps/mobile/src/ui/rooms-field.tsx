import { formatRoomOption } from '@realtor/domain/properties/property-formats';
import { ROOM_OPTIONS } from '@realtor/domain/properties/property';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from './chip.tsx';
import { Field } from './field.tsx';
import { useLanguage } from './use-language.ts';

interface RoomsFieldProps {
  label: string;
  /** Sorted values of `ROOM_OPTIONS`. */
  value: readonly number[];
  onChange: (value: number[]) => void;
  /** Allows at most one option. */
  isSingle?: boolean;
}

export function RoomsField({ label, value, onChange, isSingle }: RoomsFieldProps): ReactNode {
  const language = useLanguage();

  function toggleOption(option: number): void {
    const keptOptions = isSingle ? [] : value.filter((other) => other !== option);
    onChange(
      value.includes(option) ? keptOptions : [...keptOptions, option].sort((first, second) => first - second),
    );
  }

  return (
    <Field label={label}>
      <ChipRow label={label}>
        {ROOM_OPTIONS.map((option) => (
          <Chip
            key={option}
            role={isSingle ? 'radio' : 'checkbox'}
            isStretched
            label={formatRoomOption(option, language)}
            isSelected={value.includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
