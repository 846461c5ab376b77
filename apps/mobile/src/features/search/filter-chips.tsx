import type { PropertyFilter } from '@realtor/domain/search/filter';
import { formatFilterConditions, formatFilterTitle } from '@realtor/domain/search/filter-formats';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../ui/chip.tsx';
import { useLanguage } from '../../ui/use-language.ts';

interface FilterChipsProps {
  filter: PropertyFilter;
  districtNames: string[];
  onPress: () => void;
}

/** The conditions of a search, after a chip that counts them. */
export function FilterChips({ filter, districtNames, onPress }: FilterChipsProps): ReactNode {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const labels = [
    ...formatFilterConditions(filter, districtNames, language),
    formatFilterTitle(filter, language),
  ];
  return (
    <ChipRow label={t('filter.title')}>
      <Chip
        isSelected
        icon={SlidersHorizontal}
        label={String(labels.length)}
        accessibleLabel={`${t('filter.change')}: ${labels.length}`}
        onPress={onPress}
      />
      {labels.map((label) => (
        <Chip key={label} label={label} onPress={onPress} />
      ))}
    </ChipRow>
  );
}
