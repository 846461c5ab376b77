import type { PropertyCard, PropertyStatus } from '@realtor/domain/properties/property';
import { hasAgentRights } from '@realtor/domain/staff/staff-member';
import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { ListingNote } from '../../features/my-properties/listing-note.tsx';
import { useMyProperties } from '../../features/my-properties/queries.ts';
import { ListingListSkeleton } from '../../features/my-properties/skeletons.tsx';
import { StatusFilter } from '../../features/my-properties/status-filter.tsx';
import { PropertyRow } from '../../features/properties/property-row.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Header } from '../../ui/header.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen, Toolbar } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';

export function MyPropertiesScreen(): ReactNode {
  const { t } = useTranslation('myProperties');
  const { user } = useUserScope();
  const [status, setStatus] = useState<PropertyStatus | undefined>();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText);
  const properties = useMyProperties(status, query);
  const isFiltered =
    status !== undefined || searchText !== '' || query !== '' || properties.isPlaceholderData;
  const hasNoProperties = !isFiltered && properties.data?.totalCount === 0;
  const addAction = hasAgentRights(user)
    ? { label: t('add'), onPress: () => router.push('/properties/new') }
    : undefined;

  function clearFilters(): void {
    setStatus(undefined);
    setSearchText('');
  }

  if (hasNoProperties) {
    const textKey = addAction ? 'empty' : 'agentsOnly';
    return (
      <Screen>
        <Header title={t('title')} />
        <EmptyState
          icon={House}
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('title')}>{addAction && <IconButton icon={Plus} {...addAction} />}</Header>
      <Toolbar>
        <SearchField placeholder={t('search')} value={searchText} onChange={setSearchText} />
        <StatusFilter value={status} counts={properties.data?.statusCounts} onChange={setStatus} />
      </Toolbar>
      <QueryContent query={properties} skeleton={<ListingListSkeleton />}>
        {({ items }) =>
          items.length > 0 ? (
            <PagedList query={properties} renderItem={({ item }) => <OwnPropertyCard property={item} />} />
          ) : (
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title={t('noMatches.title')}
              message={t('noMatches.message')}
              action={{ label: t('noMatches.action'), onPress: clearFilters }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function OwnPropertyCard({ property }: { property: PropertyCard }): ReactNode {
  const { t } = useTranslation('myProperties');
  const { id, address } = property;
  return (
    <RowGroup>
      <View>
        <PropertyRow
          property={property}
          onPress={() => router.push(`/properties/${id}`)}
          action={
            <IconButton
              icon={Pencil}
              variant="subtle"
              label={t('editNamed', { address })}
              onPress={() => router.push(`/properties/${id}/edit`)}
            />
          }
        />
        <ListingNote property={property} />
      </View>
    </RowGroup>
  );
}
