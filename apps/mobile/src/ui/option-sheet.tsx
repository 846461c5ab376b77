import type { ReactNode } from 'react';
import { RowGroup } from './card.tsx';
import { OptionRow } from './option-row.tsx';
import { Sheet } from './sheet.tsx';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** Picks one of a few options, such as a sort order, and closes. */
export function OptionSheet<Value extends string>({
  isOpen,
  onClose,
  title,
  options,
  getOptionLabel,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(option: Value): void {
    onChange(option);
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={option}
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
