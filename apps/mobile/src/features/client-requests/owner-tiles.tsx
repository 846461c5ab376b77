import type { RequestHeader } from '@realtor/domain/client-requests/client-request';
import { formatFilterParams } from '@realtor/domain/search/filter-params';
import { createRequestFilter } from '@realtor/domain/search/matching';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import House from 'lucide-react-native/icons/house';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../ui/action-tile.tsx';

/** Opens the matches of a buy or rent request, or the listing of a sell or let request. */
function PropertyTile({ request }: { request: RequestHeader }): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { id: requestId, propertyId } = request;
  const filter = createRequestFilter(request);
  if (filter) {
    const params = { ...formatFilterParams(filter), requestId };
    return (
      <ActionTile
        icon={Search}
        label={t('detail.matches')}
        onPress={() => router.push({ pathname: '/matches', params })}
      />
    );
  }
  if (propertyId === null) {
    const openForm = (): void => router.push({ pathname: '/properties/new', params: { requestId } });
    return <ActionTile icon={HousePlus} label={t('detail.createListing')} onPress={openForm} />;
  }
  return (
    <ActionTile
      icon={House}
      label={t('detail.listing')}
      onPress={() => router.push(`/properties/${propertyId}`)}
    />
  );
}

/** The quick actions that only the owner of an open request has. */
export function OwnerTiles({ request }: { request: RequestHeader }): ReactNode {
  const { t } = useTranslation('clientRequests');
  const showingParams = {
    requestId: request.id,
    ...(request.propertyId !== null && { propertyId: request.propertyId }),
  };
  return (
    <>
      <PropertyTile request={request} />
      <ActionTile
        icon={CalendarPlus}
        label={t('detail.showing')}
        onPress={() => router.push({ pathname: '/showings/new', params: showingParams })}
      />
      <ActionTile
        icon={Pencil}
        label={t('detail.edit')}
        onPress={() => router.push(`/requests/${request.id}/edit`)}
      />
    </>
  );
}
