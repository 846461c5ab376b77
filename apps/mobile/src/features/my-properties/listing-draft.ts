import { listingValuesSchema } from '@realtor/domain/my-properties/listing-form';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type } from 'arktype';
import { useAdapters } from '../../adapters/adapters.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { readValue } from '../../offline/key-values.ts';

const storedDraftSchema = type({ propertyId: 'string', changes: listingValuesSchema.partial() });

/** The unsaved state of one form. It is stored because Android may destroy the app while the camera is open. */
export type ListingDraft = typeof storedDraftSchema.infer & { storageKey: string };

/** Reads the draft of an existing listing, or of a new one with its optional request. */
export function useListingDraft(subject: {
  propertyId?: string;
  requestId?: string;
}): UseQueryResult<ListingDraft> {
  const { createId } = useAdapters();
  const { database } = useUserScope();
  const storageKey = `listing-draft:${subject.propertyId ?? subject.requestId ?? 'blank'}`;
  return useQuery({
    queryKey: [storageKey],
    queryFn: async () => {
      const draft = await readValue(database, storageKey, storedDraftSchema);
      return { propertyId: subject.propertyId ?? createId(), changes: {}, ...draft, storageKey };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}
