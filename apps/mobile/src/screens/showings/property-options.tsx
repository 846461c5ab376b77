import { lookUpPropertiesEndpoint } from '@realtor/domain/search/endpoints';
import { createChoiceFromCard, type PropertyChoice } from '@realtor/domain/showings/property-choice';
import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { ShowingPropertyRow } from '../../features/showings/showing-property-row.tsx';
import { useIsOffline } from '../../offline/hooks.ts';
import { Banner } from '../../ui/banner.tsx';
import { RowGroupItem } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { List } from '../../ui/list.tsx';
import { Toolbar } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { searchChoices, useKnownProperties } from './use-known-properties.ts';

const LOOKUP_RESULT_COUNT = 50;

interface PropertyOptionsProps {
  requestId: string | null;
  /** Null means that the showing has just an address. */
  onChoose: (choice: PropertyChoice | null) => void;
}

/** Lists matching listings from the phone at once, and adds the server's when they arrive. */
export function PropertyOptions({ requestId, onChoose }: PropertyOptionsProps): ReactNode {
  const { t } = useTranslation(['showings', 'common']);
  const { api } = useUserScope();
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const lookup = useQuery({
    queryKey: ['properties', 'showing-lookup', query],
    queryFn: () => api.call(lookUpPropertiesEndpoint, { query, limit: LOOKUP_RESULT_COUNT }),
    enabled: query !== '' && !isOffline,
  });
  const knownChoices = searchChoices(useKnownProperties(requestId), query);
  const knownIds = new Set(knownChoices.map(({ id }) => id));
  const foundCards = lookup.data?.items.filter(({ id }) => !knownIds.has(id)) ?? [];
  const choices = [...knownChoices, ...foundCards.map(createChoiceFromCard)];

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('picker.search')} value={text} onChange={setText} />
        {(isOffline || lookup.isError) && <Banner icon={CloudOff} text={t('picker.offline')} />}
      </Toolbar>
      {choices.length > 0 && (
        <List
          data={choices}
          hasGaps={false}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === choices.length - 1}>
              <ShowingPropertyRow
                property={item.property}
                address={item.address}
                onPress={() => onChoose(item)}
              />
            </RowGroupItem>
          )}
        />
      )}
      {choices.length === 0 && lookup.isFetching && <CardListSkeleton />}
      {choices.length === 0 && !lookup.isFetching && (
        <EmptyState
          icon={Search}
          tone="neutral"
          title={query === '' ? t('picker.emptyTitle') : t('common:noResults.title')}
          message={query === '' ? t('picker.emptyMessage') : t('common:noResults.message')}
          action={{ label: t('picker.useAddress'), onPress: () => onChoose(null) }}
        />
      )}
    </>
  );
}
