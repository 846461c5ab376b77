import { previewSelectionEndpoint } from '@realtor/domain/selections/endpoints';
import type { ListingMark } from '@realtor/domain/selections/listing-marks';
import { MAX_SELECTION_SIZE } from '@realtor/domain/selections/selection';
import { useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { RowGroup } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import type { DraftId } from './draft-store.ts';
import { ListingMarkBadge } from './listing-mark-badge.tsx';
import { openProperty } from './navigation.ts';
import { SelectedPropertyRow } from './selected-property-row.tsx';
import { useDraft, useDraftStore } from './use-draft.ts';

interface DraftListingsProps {
  draftId: DraftId;
  marks: Map<string, ListingMark>;
  isDisabled: boolean;
}

export function DraftListings({ draftId, marks, isDisabled }: DraftListingsProps): ReactNode {
  const { t } = useTranslation('selections');
  const store = useDraftStore();
  const { properties } = useDraft(draftId);
  useDraftRefresh(draftId);
  return (
    <RowGroup>
      {properties.map((property) => (
        <SelectedPropertyRow
          key={property.id}
          property={property}
          onPress={() => openProperty(property.id, draftId)}
          badge={<ListingMarkBadge mark={marks.get(property.id)} />}
          action={
            <IconButton
              icon={X}
              variant="subtle"
              label={t('draft.remove', { address: property.address })}
              isDisabled={isDisabled}
              onPress={() => store.removeProperty(draftId, property.id)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

/** A draft can be days old. Without a connection it keeps the prices and statuses that it was saved with. */
function useDraftRefresh(draftId: DraftId): void {
  const { api } = useUserScope();
  const store = useDraftStore();
  const { properties } = useDraft(draftId);
  const propertyIds = properties.slice(0, MAX_SELECTION_SIZE).map(({ id }) => id);
  const { data } = useQuery({
    queryKey: ['selection-preview', propertyIds],
    queryFn: () => api.call(previewSelectionEndpoint, { propertyIds }),
    gcTime: 0,
  });
  useEffect(() => {
    if (data) {
      store.refreshProperties(draftId, data.properties);
    }
  }, [store, draftId, data]);
}
