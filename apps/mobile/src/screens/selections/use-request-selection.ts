import { getListingMarks, type ListingMark } from '@realtor/domain/selections/listing-marks';
import { useMemo } from 'react';
import { useRequest } from '../../features/client-requests/use-requests.ts';
import type { DraftId } from '../../features/selections/draft-store.ts';

interface RequestSelection {
  draftId: DraftId;
  clientName: string | null;
  /** By property id. */
  marks: Map<string, ListingMark>;
}

/** Tells a screen of listings which draft it fills, and what that draft's client has been sent. */
export function useRequestSelection(requestId: string | undefined): RequestSelection {
  const draftId = requestId || null;
  const { request } = useRequest(draftId);
  const selections = request?.selections;
  const marks = useMemo(() => getListingMarks(selections ?? []), [selections]);
  return { draftId, clientName: request?.clientName ?? null, marks };
}
