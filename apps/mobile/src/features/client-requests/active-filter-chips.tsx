import type { RequestFilter } from '@realtor/domain/client-requests/request-filter';
import { REQUEST_TYPE_LABELS } from '@realtor/domain/client-requests/request-labels';
import { formatDate } from '@realtor/domain/formats/dates';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../ui/chip.tsx';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';

interface ActiveFilterChipsProps {
  filter: RequestFilter;
  onChange: (filter: RequestFilter) => void;
}

/** One chip for each condition of `filter`, which removes that condition. */
export function ActiveFilterChips({ filter, onChange }: ActiveFilterChipsProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const language = useLanguage();
  const now = useNow();
  const { types, fromDate, toDate } = filter;

  function renderChip(label: string, removal: Partial<RequestFilter>): ReactNode {
    return (
      <Chip
        key={label}
        icon={X}
        label={label}
        accessibleLabel={t('filter.remove', { label })}
        onPress={() => onChange({ ...filter, ...removal })}
      />
    );
  }

  return (
    <ChipRow label={t('filter.title')}>
      {types.map((type) =>
        renderChip(REQUEST_TYPE_LABELS[language][type], { types: types.filter((other) => other !== type) }),
      )}
      {fromDate !== null &&
        renderChip(t('filter.fromDate', { date: formatDate(fromDate, now, language) }), { fromDate: null })}
      {toDate !== null &&
        renderChip(t('filter.toDate', { date: formatDate(toDate, now, language) }), { toDate: null })}
    </ChipRow>
  );
}
