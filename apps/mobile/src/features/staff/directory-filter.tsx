import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../ui/chip.tsx';
import { useStaff } from './use-staff.ts';

/** The search field finds the departments that get no chip. */
const MAX_DEPARTMENT_CHIP_COUNT = 12;

export type DirectoryFilter = 'all' | 'favourites' | { department: string };

interface DirectoryFilterChipsProps {
  filter: DirectoryFilter;
  onChange: (filter: DirectoryFilter) => void;
}

export function DirectoryFilterChips({ filter, onChange }: DirectoryFilterChipsProps): ReactNode {
  const { t } = useTranslation('staff');
  const departments = useLargestDepartments();
  return (
    <ChipRow>
      <Chip role="radio" label={t('all')} isSelected={filter === 'all'} onPress={() => onChange('all')} />
      <Chip
        role="radio"
        icon={Star}
        label={t('favourites')}
        isSelected={filter === 'favourites'}
        onPress={() => onChange('favourites')}
      />
      {departments.map((department) => (
        <Chip
          key={department}
          role="radio"
          label={department}
          isSelected={typeof filter === 'object' && filter.department === department}
          onPress={() => onChange({ department })}
        />
      ))}
    </ChipRow>
  );
}

function useLargestDepartments(): string[] {
  const { entries } = useStaff('');
  return useMemo(() => {
    const staffCounts = new Map<string, number>();
    for (const { summary } of entries) {
      staffCounts.set(summary.department, (staffCounts.get(summary.department) ?? 0) + 1);
    }
    return [...staffCounts]
      .sort(([, first], [, second]) => second - first)
      .slice(0, MAX_DEPARTMENT_CHIP_COUNT)
      .map(([department]) => department);
  }, [entries]);
}
