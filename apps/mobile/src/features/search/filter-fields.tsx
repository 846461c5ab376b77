import { DEAL_TYPES, FIELDS_BY_PROPERTY_TYPE, PROPERTY_TYPES } from '@realtor/domain/properties/property';
import { DEAL_TYPE_LABELS, PROPERTY_TYPE_LABELS } from '@realtor/domain/properties/property-labels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipField } from '../../ui/chip-field.tsx';
import { RoomsField } from '../../ui/rooms-field.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Switch } from '../../ui/switch.tsx';
import { Text } from '../../ui/text.tsx';
import { HEIGHTS, SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { RangeField } from './range-field.tsx';
import type { FilterForm } from './use-filter-form.ts';

/** Shows only the fields that the chosen property type has. */
export function FilterFields({
  form,
  districtField,
}: {
  form: FilterForm;
  districtField: ReactNode;
}): ReactNode {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const { dealType = 'sale', type = 'flat', rooms = [], newBuildOnly = false } = form.values;
  return (
    <>
      <SegmentedControl
        options={DEAL_TYPES.map((value) => ({ value, label: DEAL_TYPE_LABELS[language][value] }))}
        value={dealType}
        onChange={(value) => form.update({ dealType: value })}
      />
      <ChipField
        label={t('filter.propertyType')}
        options={PROPERTY_TYPES}
        getOptionLabel={(option) => PROPERTY_TYPE_LABELS[language][option]}
        value={type}
        onChange={(value) => form.update({ type: value })}
      />
      {FIELDS_BY_PROPERTY_TYPE[type].rooms && (
        <RoomsField
          label={t('filter.rooms')}
          value={rooms}
          onChange={(value) => form.update({ rooms: value })}
        />
      )}
      {districtField}
      <RangeField form={form} name="price" label={t(dealType === 'rent' ? 'filter.rent' : 'filter.price')} />
      <View style={styles.ranges}>
        <View style={styles.range}>
          <RangeField form={form} name="area" label={t('filter.area')} />
        </View>
        {FIELDS_BY_PROPERTY_TYPE[type].floor && (
          <View style={styles.range}>
            <RangeField form={form} name="floor" label={t('filter.floor')} />
          </View>
        )}
      </View>
      <View style={styles.switchRow}>
        <Text variant="input" style={styles.switchLabel}>
          {t('filter.newBuildOnly')}
        </Text>
        <Switch
          label={t('filter.newBuildOnly')}
          isOn={newBuildOnly}
          onChange={(isOn) => form.update({ newBuildOnly: isOn })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ranges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  range: { flexGrow: 1, flexBasis: 160 },
  switchRow: { minHeight: HEIGHTS.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  switchLabel: { flex: 1 },
});
