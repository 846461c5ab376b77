import {
  DEAL_TYPE_LABELS,
  formatPropertyStatus,
  PROPERTY_TYPE_LABELS,
} from '@realtor/domain/properties/property-labels';
import {
  DEAL_TYPES,
  FIELDS_BY_PROPERTY_TYPE,
  PROPERTY_STATUSES,
  PROPERTY_TYPES,
} from '@realtor/domain/properties/property';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../ui/chip-field.tsx';
import { Field } from '../../ui/field.tsx';
import { FormNumberField, FormTextField } from '../../ui/form-fields.tsx';
import { NumberField } from '../../ui/number-field.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { useErrorText } from '../../ui/use-error-text.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { FieldRow } from './field-row.tsx';
import type { ListingControl } from './use-listing-form.ts';

export function PriceField({ control }: { control: ListingControl }): ReactNode {
  const { t } = useTranslation('myProperties');
  const dealType = useWatch({ control, name: 'dealType' });
  return (
    <FormNumberField
      control={control}
      name="price"
      label={t(dealType === 'rent' ? 'form.rent' : 'form.price')}
      suffix="₽"
    />
  );
}

export function StatusField({ control }: { control: ListingControl }): ReactNode {
  const { t } = useTranslation('myProperties');
  const language = useLanguage();
  const { field } = useController({ control, name: 'status' });
  const dealType = useWatch({ control, name: 'dealType' });
  const options = PROPERTY_STATUSES.map((status) => ({
    value: status,
    label: formatPropertyStatus({ status, dealType }, language),
  }));
  return (
    <Field label={t('form.status')} hint={field.value === 'active' ? undefined : t('form.statusHint')}>
      <SegmentedControl options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** Shows only the fields that the chosen property type has. */
export function CharacteristicFields({ control }: { control: ListingControl }): ReactNode {
  const { t } = useTranslation('myProperties');
  const language = useLanguage();
  const { field: dealType } = useController({ control, name: 'dealType' });
  const { field: type } = useController({ control, name: 'type' });
  const hasField = FIELDS_BY_PROPERTY_TYPE[type.value];
  const dealOptions = DEAL_TYPES.map((value) => ({ value, label: DEAL_TYPE_LABELS[language][value] }));

  return (
    <>
      <Field label={t('form.dealType')}>
        <SegmentedControl options={dealOptions} value={dealType.value} onChange={dealType.onChange} />
      </Field>
      <ChipField
        label={t('form.type')}
        options={PROPERTY_TYPES}
        getOptionLabel={(value) => PROPERTY_TYPE_LABELS[language][value]}
        value={type.value}
        onChange={type.onChange}
      />
      <FieldRow>
        {hasField.rooms && (
          <FormNumberField
            control={control}
            name="rooms"
            label={t('form.rooms')}
            placeholder={t('form.roomsPlaceholder')}
          />
        )}
        <FormNumberField
          control={control}
          name="area"
          isDecimal
          label={t('form.area')}
          suffix={t('form.squareMetres')}
        />
      </FieldRow>
      {hasField.floorsTotal && (
        <FieldRow>
          {hasField.floor && <FloorField control={control} />}
          <FormNumberField control={control} name="floorsTotal" label={t('form.floorsTotal')} />
        </FieldRow>
      )}
      <FormTextField control={control} name="description" multiline label={t('form.description')} />
    </>
  );
}

/** Its error names the number of floors, and follows changes to that field. */
function FloorField({ control }: { control: ListingControl }): ReactNode {
  const { t } = useTranslation('myProperties');
  const { translateCode } = useErrorText();
  const { field, fieldState } = useController({ control, name: 'floor' });
  const { value, onChange, onBlur, ref } = field;
  const floorsTotal = useWatch({ control, name: 'floorsTotal' });

  function describeError(code: string): string | undefined {
    if (code !== 'floor_above_total') {
      return translateCode(code);
    }
    const isResolved = value === null || floorsTotal === null || value <= floorsTotal;
    return isResolved ? undefined : t('form.floorAboveTotal', { floorsTotal });
  }

  return (
    <NumberField
      {...{ value, onChange, onBlur, ref }}
      isSigned
      label={t('form.floor')}
      error={fieldState.error && describeError(fieldState.error.message ?? '')}
    />
  );
}
