import { REQUEST_TYPES, type RequestType } from '@realtor/domain/client-requests/client-request';
import {
  EMPTY_REQUEST_FILTER,
  isDateRangeReversed,
  type RequestFilter,
} from '@realtor/domain/client-requests/request-filter';
import { REQUEST_TYPE_LABELS } from '@realtor/domain/client-requests/request-labels';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Chip, ChipRow } from '../../ui/chip.tsx';
import { Field } from '../../ui/field.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { IsoDateField } from './iso-date-field.tsx';
import { SheetScroll } from './sheet-scroll.tsx';

interface RequestFilterFormProps {
  initialFilter: RequestFilter;
  onApply: (filter: RequestFilter) => void;
}

export function RequestFilterForm({ initialFilter, onApply }: RequestFilterFormProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const language = useLanguage();
  const [filter, setFilter] = useState(initialFilter);
  const isReversed = isDateRangeReversed(filter);

  function toggleType(type: RequestType): void {
    const types = filter.types.includes(type)
      ? filter.types.filter((other) => other !== type)
      : [...filter.types, type];
    setFilter({ ...filter, types });
  }

  return (
    <>
      <SheetScroll>
        <Field label={t('filter.type')}>
          <ChipRow label={t('filter.type')}>
            {REQUEST_TYPES.map((type) => (
              <Chip
                key={type}
                role="checkbox"
                isStretched
                label={REQUEST_TYPE_LABELS[language][type]}
                isSelected={filter.types.includes(type)}
                onPress={() => toggleType(type)}
              />
            ))}
          </ChipRow>
        </Field>
        <IsoDateField
          label={t('filter.from')}
          value={filter.fromDate}
          onChange={(fromDate) => setFilter({ ...filter, fromDate })}
        />
        <IsoDateField
          label={t('filter.to')}
          value={filter.toDate}
          error={isReversed ? t('filter.reversed') : undefined}
          onChange={(toDate) => setFilter({ ...filter, toDate })}
        />
      </SheetScroll>
      <View style={styles.buttons}>
        <Button variant="muted" label={t('filter.reset')} onPress={() => onApply(EMPTY_REQUEST_FILTER)} />
        <Button
          label={t('filter.apply')}
          isDisabled={isReversed}
          onPress={() => onApply(filter)}
          style={styles.apply}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  apply: { flex: 1 },
});
