import { formatRequestCriteria } from '@realtor/domain/client-requests/request-formats';
import type { PropertyCard } from '@realtor/domain/properties/property';
import { fitsRequest } from '@realtor/domain/search/matching';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequests } from '../../features/client-requests/use-requests.ts';
import { useDistrictNames } from '../../features/districts/use-district-names.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { ROW_LEADING_SIZE } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 20;

/** The user's own active requests whose matches include `property`. It draws nothing when there are none. */
export function FittingRequests({ property }: { property: PropertyCard }): ReactNode {
  const { t } = useTranslation(['properties', 'common']);
  const language = useLanguage();
  const getDistrictNames = useDistrictNames();
  const { requests } = useRequests();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const fittingRequests = useMemo(
    () => requests.filter((request) => request.status === 'active' && fitsRequest(property, request)),
    [requests, property],
  );
  if (fittingRequests.length === 0) {
    return null;
  }
  return (
    <Section title={t('fitsRequests', { requestCount: fittingRequests.length })}>
      <RowGroup>
        {fittingRequests.slice(0, rowCount).map((request) => (
          <ListRow
            key={request.id}
            leading={<Avatar fullName={request.clientName} size={ROW_LEADING_SIZE} />}
            title={request.clientName}
            subtitle={formatRequestCriteria(request, getDistrictNames(request.districtIds), language)}
            onPress={() => router.push(`/requests/${request.id}`)}
          />
        ))}
        {fittingRequests.length > rowCount && (
          <Button
            isCompact
            variant="plain"
            label={t('common:showMore')}
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
