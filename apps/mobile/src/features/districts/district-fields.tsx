import { formatDistrictNames } from '@realtor/domain/districts/district-formats';
import { MAX_FILTER_DISTRICT_COUNT } from '@realtor/domain/search/filter';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { PickerField } from '../../ui/picker-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { DistrictList } from './district-list.tsx';
import { useDistrictNames } from './use-district-names.ts';

interface DistrictFieldProps<Value, NextValue = Value> {
  label: string;
  value: Value;
  onChange: (value: NextValue) => void;
  error?: string;
}

/** Picks one district. */
export function DistrictField({
  label,
  value,
  onChange,
  error,
}: DistrictFieldProps<number | null, number>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds = value === null ? [] : [value];
  const [name = null] = useDistrictNames()(selectedIds);

  function selectDistrict(districtId: number): void {
    onChange(districtId);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={MapPin}
        valueText={name}
        placeholder={t('choose')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isTall title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <DistrictList role="radio" selectedIds={selectedIds} onPress={selectDistrict} />
      </Sheet>
    </>
  );
}

/** Picks several districts. An empty list means any district. */
export function DistrictsField({ label, value, onChange, error }: DistrictFieldProps<number[]>): ReactNode {
  const { t } = useTranslation(['districts', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const names = useDistrictNames()(value);
  const isFull = value.length >= MAX_FILTER_DISTRICT_COUNT;

  function toggleDistrict(districtId: number): void {
    if (value.includes(districtId)) {
      onChange(value.filter((id) => id !== districtId));
    } else if (!isFull) {
      onChange([...value, districtId]);
    }
  }

  return (
    <>
      <PickerField
        label={label}
        icon={MapPin}
        valueText={formatDistrictNames(names, 2) || null}
        placeholder={t('anyDistrict')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isTall
        title={t('title')}
        subtitle={isFull ? t('limit', { maxCount: MAX_FILTER_DISTRICT_COUNT }) : undefined}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <DistrictList role="checkbox" selectedIds={value} onPress={toggleDistrict} />
        <View style={styles.actions}>
          {value.length > 0 && (
            <Button variant="muted" label={t('common:clear')} onPress={() => onChange([])} />
          )}
          <Button
            label={value.length > 0 ? t('done', { selectedCount: value.length }) : t('common:done')}
            onPress={() => setIsOpen(false)}
            style={styles.done}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  done: { flex: 1 },
});
