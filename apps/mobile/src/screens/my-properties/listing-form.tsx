import type { Listing } from '@realtor/domain/my-properties/listing';
import type { ListingValues } from '@realtor/domain/my-properties/listing-form';
import type { GalleryImage, PropertyDetail } from '@realtor/domain/properties/property-detail';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { DistrictField } from '../../features/districts/district-fields.tsx';
import {
  CharacteristicFields,
  PriceField,
  StatusField,
} from '../../features/my-properties/characteristic-fields.tsx';
import { FieldRow } from '../../features/my-properties/field-row.tsx';
import type { ListingDraft } from '../../features/my-properties/listing-draft.ts';
import { PhotoSection, PlanSection } from '../../features/my-properties/media-sections.tsx';
import { storeChangedProperty } from '../../features/my-properties/queries.ts';
import { type ListingControl, useListingForm } from '../../features/my-properties/use-listing-form.ts';
import { useUploadQueues } from '../../files/upload-queues.ts';
import { Banner } from '../../ui/banner.tsx';
import { InlineError } from '../../ui/field.tsx';
import { FormNumberField, FormTextField, useFormField } from '../../ui/form-fields.tsx';
import { FormHeading } from '../../ui/form-heading.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';

interface ListingFormProps {
  draft: ListingDraft;
  initialValues: ListingValues;
  /** Null for a new listing. */
  gallery: GalleryImage[] | null;
  saveListing: (listing: Listing) => Promise<PropertyDetail>;
  /** Leaves the screen. `isUploading` tells whether saving has started the uploads of a new listing. */
  onSaved: (isUploading: boolean) => void;
}

export const ListingForm = observer(function ListingForm({
  draft,
  initialValues,
  gallery,
  saveListing,
  onSaved,
}: ListingFormProps): ReactNode {
  const { t } = useTranslation(['myProperties', 'common']);
  const queryClient = useQueryClient();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const { photo, plan } = useUploadQueues();
  const { form, hasChanges, deleteDraft } = useListingForm(initialValues, draft);
  const { control } = form;
  const { propertyId } = draft;
  const isNew = gallery === null;
  const heldPhotos = isNew ? photo.getUploads(propertyId) : [];
  const heldPlans = isNew ? plan.getUploads(propertyId) : [];
  const hasHeldImages = heldPhotos.length + heldPlans.length > 0;

  const leaveScreen = useDiscardGuard(hasChanges || hasHeldImages, async () => {
    await Promise.all([photo.removeUploads(heldPhotos), plan.removeUploads(heldPlans), deleteDraft()]);
  });
  const save = useMutation({
    mutationFn: saveListing,
    onSuccess: async (property) => {
      await storeChangedProperty(queryClient, property);
      await Promise.all([photo.startUploads(heldPhotos), plan.startUploads(heldPlans), deleteDraft()]);
      showSuccessToast(t(isNew ? 'form.published' : 'common:saved'));
      leaveScreen(() => onSaved(hasHeldImages));
    },
  });

  return (
    <ScrollContent
      ref={scrollRef}
      footer={
        <>
          {Object.keys(form.formState.errors).length > 0 && <InlineError text={t('form.invalid')} />}
          <SubmitButton
            mutation={save}
            label={t(isNew ? 'form.publish' : 'common:save')}
            onPress={form.handleSubmit((listing) => save.mutate(listing))}
          />
        </>
      }
    >
      {Object.keys(draft.changes).length > 0 && (
        <Banner icon={History} tone="accent" text={t('form.restored')} />
      )}
      <PhotoSection propertyId={propertyId} gallery={gallery} scrollableRef={scrollRef} />
      <PlanSection propertyId={propertyId} gallery={gallery} />
      <FormHeading title={t('form.characteristics')} />
      <PriceField control={control} />
      {!isNew && <StatusField control={control} />}
      <CharacteristicFields control={control} />
      <FormHeading title={t('form.location')} />
      <LocationFields control={control} />
      <FormHeading title={t('form.private')} />
      <FormTextField
        control={control}
        name="sellerPhone"
        keyboardType="phone-pad"
        label={t('form.sellerPhone')}
      />
      <FormTextField
        control={control}
        name="accessNotes"
        multiline
        label={t('form.accessNotes')}
        placeholder={t('form.accessNotesPlaceholder')}
      />
    </ScrollContent>
  );
});

function LocationFields({ control }: { control: ListingControl }): ReactNode {
  const { t } = useTranslation(['myProperties', 'common']);
  const { value, onChange, error } = useFormField(control, 'districtId');
  return (
    <>
      <FormTextField control={control} name="address" autoCapitalize="words" label={t('form.address')} />
      <DistrictField
        label={t('form.district')}
        value={value}
        onChange={onChange}
        error={error && t('common:errors.required')}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="metroStation"
          autoCapitalize="words"
          label={t('form.metroStation')}
        />
        <FormNumberField
          control={control}
          name="metroWalkMinutes"
          label={t('form.metroWalkMinutes')}
          suffix={t('form.minutes')}
        />
      </FieldRow>
    </>
  );
}
