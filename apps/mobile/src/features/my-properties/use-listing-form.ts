import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { Listing } from '@realtor/domain/my-properties/listing';
import { listingFormSchema, type ListingValues } from '@realtor/domain/my-properties/listing-form';
import { useEffect, useState } from 'react';
import { type Control, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useUserScope } from '../../api/user-scope.ts';
import { deleteValue, writeValue } from '../../offline/key-values.ts';
import type { ListingDraft } from './listing-draft.ts';

export type ListingControl = Control<ListingValues, unknown, Listing>;

interface ListingForm {
  form: UseFormReturn<ListingValues, unknown, Listing>;
  hasChanges: boolean;
  deleteDraft: () => Promise<void>;
}

/** Holds `initialValues` with the changes of `draft` on top, and stores each further change in the draft. */
export function useListingForm(initialValues: ListingValues, draft: ListingDraft): ListingForm {
  const { database } = useUserScope();
  const [baseValues] = useState(initialValues);
  const form = useForm({
    resolver: standardSchemaResolver(listingFormSchema),
    defaultValues: { ...baseValues, ...draft.changes },
  });
  const values = useWatch({ control: form.control });
  const baseValueMap = new Map(Object.entries(baseValues));
  const changedEntries = Object.entries(values).filter(([name, value]) => value !== baseValueMap.get(name));
  const changesJson = JSON.stringify(Object.fromEntries(changedEntries));

  const { storageKey, propertyId } = draft;
  useEffect(() => {
    void writeValue(database, storageKey, { propertyId, changes: JSON.parse(changesJson) });
  }, [database, storageKey, propertyId, changesJson]);

  return {
    form,
    hasChanges: changedEntries.length > 0,
    deleteDraft: () => deleteValue(database, storageKey),
  };
}
