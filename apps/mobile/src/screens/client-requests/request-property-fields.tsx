import { isSearchRequest } from '@realtor/domain/client-requests/client-request';
import type { RequestFormFields, RequestFormValues } from '@realtor/domain/client-requests/request-form';
import { FIELDS_BY_PROPERTY_TYPE, PROPERTY_TYPES } from '@realtor/domain/properties/property';
import { PROPERTY_TYPE_LABELS } from '@realtor/domain/properties/property-labels';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DistrictField, DistrictsField } from '../../features/districts/district-fields.tsx';
import { ChipField } from '../../ui/chip-field.tsx';
import { FormNumberField, FormTextField, useFormField } from '../../ui/form-fields.tsx';
import { FormHeading } from '../../ui/form-heading.tsx';
import { RoomsField } from '../../ui/rooms-field.tsx';
import { useLanguage } from '../../ui/use-language.ts';

type RequestFormControl = Control<RequestFormValues, unknown, RequestFormFields>;

/** What a buy or rent client looks for, or what a sell or let client owns. */
export function RequestPropertyFields({ control }: { control: RequestFormControl }): ReactNode {
  const { t } = useTranslation('clientRequests');
  const language = useLanguage();
  const type = useWatch({ control, name: 'type' });
  const propertyType = useFormField(control, 'propertyType');
  const rooms = useFormField(control, 'rooms');
  const districts = useFormField(control, 'districtIds');
  const isSearch = isSearchRequest({ type });

  return (
    <>
      <FormHeading title={t(isSearch ? 'form.lookingFor' : 'form.theirProperty')} />
      <ChipField
        label={t('form.propertyType')}
        options={PROPERTY_TYPES}
        getOptionLabel={(option) => PROPERTY_TYPE_LABELS[language][option]}
        value={propertyType.value}
        onChange={propertyType.onChange}
      />
      {FIELDS_BY_PROPERTY_TYPE[propertyType.value].rooms && (
        <RoomsField
          label={t('fields.rooms')}
          value={isSearch ? rooms.value : rooms.value.slice(0, 1)}
          isSingle={!isSearch}
          onChange={rooms.onChange}
        />
      )}
      <FormNumberField control={control} name="budget" label={t(`form.budget.${type}`)} suffix="₽" />
      {isSearch ? (
        <DistrictsField
          label={t('fields.districts')}
          value={districts.value}
          error={districts.error}
          onChange={districts.onChange}
        />
      ) : (
        <>
          <DistrictField
            label={t('fields.district')}
            value={districts.value[0] ?? null}
            onChange={(id) => districts.onChange([id])}
          />
          <FormTextField control={control} name="address" label={t('fields.address')} />
        </>
      )}
    </>
  );
}
