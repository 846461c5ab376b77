import { formatInteger } from '@realtor/domain/formats/numbers';
import { PROPERTY_STATUSES, type PropertyStatus } from '@realtor/domain/properties/property';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../ui/chip.tsx';

interface StatusFilterProps {
  /** Undefined stands for every status. */
  value: PropertyStatus | undefined;
  counts: Record<PropertyStatus, number> | undefined;
  onChange: (value: PropertyStatus | undefined) => void;
}

export function StatusFilter({ value, counts, onChange }: StatusFilterProps): ReactNode {
  const { t } = useTranslation('myProperties');

  function formatLabel(status: PropertyStatus | undefined): string {
    const label = t(`filters.${status ?? 'all'}`);
    if (!counts) {
      return label;
    }
    const count = status ? counts[status] : Object.values(counts).reduce((sum, next) => sum + next);
    return `${label} ${formatInteger(count)}`;
  }

  return (
    <ChipRow label={t('form.status')}>
      {[undefined, ...PROPERTY_STATUSES].map((status) => (
        <Chip
          key={status ?? 'all'}
          role="radio"
          label={formatLabel(status)}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
