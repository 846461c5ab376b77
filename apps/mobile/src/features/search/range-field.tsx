import type { RangeName } from '@realtor/domain/search/filter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../ui/field.tsx';
import { NumberField } from '../../ui/number-field.tsx';
import { SPACING } from '../../ui/tokens.ts';
import type { FilterForm } from './use-filter-form.ts';

const BOUNDS = [
  { suffix: 'Min', labelKey: 'filter.from' },
  { suffix: 'Max', labelKey: 'filter.to' },
] as const;

/** The lower and upper bound of one range, under a common label. */
export function RangeField({
  form,
  name,
  label,
}: {
  form: FilterForm;
  name: RangeName;
  label: string;
}): ReactNode {
  const { t } = useTranslation('search');
  const errorCode = form.errorCodes[name];
  return (
    <Field label={label} error={errorCode && t(`errors.${errorCode}`)}>
      <View style={styles.bounds}>
        {BOUNDS.map(({ suffix, labelKey }) => (
          <View key={suffix} style={styles.bound}>
            <NumberField
              isLabelHidden
              isDecimal={name === 'area'}
              label={`${label}, ${t(labelKey)}`}
              placeholder={t(labelKey)}
              value={form.values[`${name}${suffix}`] ?? null}
              onChange={(bound) => form.update({ [`${name}${suffix}`]: bound ?? undefined })}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ bounds: { flexDirection: 'row', gap: SPACING.sm }, bound: { flex: 1 } });
