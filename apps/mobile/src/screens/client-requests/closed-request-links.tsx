import type { RequestHeader } from '@realtor/domain/client-requests/client-request';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowingAgenda } from '../../features/showings/use-showings.ts';
import { RowGroup } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useNow } from '../../ui/use-now.ts';

/** Links to what closing a request leaves unchanged: its scheduled showings and its listing. */
export function ClosedRequestLinks({ request: { id, propertyId } }: { request: RequestHeader }): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { upcoming } = useShowingAgenda(useNow());
  const showingCount = upcoming.filter(({ requestId }) => requestId === id).length;
  if (showingCount === 0 && propertyId === null) {
    return null;
  }
  return (
    <RowGroup>
      {showingCount > 0 && (
        <ListRow
          leading={<IconTile icon={CalendarClock} tone="warning" />}
          title={t('closedLinks.showings', { count: showingCount })}
          subtitle={t('closedLinks.showingsHint')}
          onPress={() => router.setParams({ tab: 'showings' })}
        />
      )}
      {propertyId !== null && (
        <ListRow
          leading={<IconTile icon={House} />}
          title={t('detail.listing')}
          subtitle={t('closedLinks.listingHint')}
          onPress={() => router.push(`/properties/${propertyId}`)}
        />
      )}
    </RowGroup>
  );
}
