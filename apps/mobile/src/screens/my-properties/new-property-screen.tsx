import { clientRequestsContract } from '@realtor/domain/client-requests/endpoints';
import { createPropertyEndpoint } from '@realtor/domain/my-properties/endpoints';
import type { Listing } from '@realtor/domain/my-properties/listing';
import { BLANK_LISTING_VALUES, getRequestValues } from '@realtor/domain/my-properties/listing-form';
import type { PropertyDetail } from '@realtor/domain/properties/property-detail';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { useRequest } from '../../features/client-requests/use-requests.ts';
import { useListingDraft } from '../../features/my-properties/listing-draft.ts';
import { ListingFormSkeleton } from '../../features/my-properties/skeletons.tsx';
import { useOffline } from '../../offline/hooks.ts';
import { CacheContent } from '../../ui/cache-content.tsx';
import { NotFoundState } from '../../ui/error-state.tsx';
import { Header } from '../../ui/header.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ListingForm } from './listing-form.tsx';

export function NewPropertyScreen(): ReactNode {
  const { t } = useTranslation('myProperties');
  const { requestId } = useLocalSearchParams<{ requestId?: string }>();
  const { api } = useUserScope();
  const offline = useOffline();
  const { request, status } = useRequest(requestId ?? null);
  const draftQuery = useListingDraft({ requestId });
  // When the request is transferred under the open form, the form stays and saves a listing without it.
  const [hasSeenRequest, setHasSeenRequest] = useState(false);
  if (request && !hasSeenRequest) {
    setHasSeenRequest(true);
  }

  function createListing(id: string, listing: Listing): Promise<PropertyDetail> {
    const create = (): Promise<PropertyDetail> =>
      api.call(createPropertyEndpoint, { ...listing, id, requestId: request?.id });
    return request ? offline.writeOnline(clientRequestsContract, request.id, create) : create();
  }

  function renderContent(): ReactNode {
    if (requestId && !hasSeenRequest) {
      return (
        <CacheContent status={status} skeleton={<ListingFormSkeleton />}>
          <NotFoundState />
        </CacheContent>
      );
    }
    return (
      <QueryContent query={draftQuery} skeleton={<ListingFormSkeleton />}>
        {(draft) => (
          <ListingForm
            draft={draft}
            initialValues={request ? getRequestValues(request) : BLANK_LISTING_VALUES}
            gallery={null}
            saveListing={(listing) => createListing(draft.propertyId, listing)}
            // The edit screen is the one that shows the progress of uploads.
            onSaved={(isUploading) =>
              router.replace(`/properties/${draft.propertyId}${isUploading ? '/edit' : ''}`)
            }
          />
        )}
      </QueryContent>
    );
  }

  return (
    <Screen>
      <Header
        title={t('form.newTitle')}
        subtitle={request ? t('form.forClient', { name: request.clientName }) : undefined}
      />
      {renderContent()}
    </Screen>
  );
}
