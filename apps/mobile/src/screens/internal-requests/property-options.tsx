import Building from 'lucide-react-native/icons/building';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePropertyOptions } from '../../features/internal-requests/queries.ts';
import { PropertyRow, PropertyRowsSkeleton } from '../../features/properties/property-row.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { NoResultsState } from '../../ui/no-results-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Toolbar } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';

export function PropertyOptions({
  isOwnOnly,
  onPick,
}: {
  isOwnOnly: boolean;
  onPick: (id: string) => void;
}): ReactNode {
  const { t } = useTranslation('internalRequests');

  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

  const listings = usePropertyOptions(query, isOwnOnly);
  const emptyState =
    query === '' ? (
      <EmptyState
        icon={Building}
        tone="neutral"
        title={t('picker.emptyTitle')}
        message={t(isOwnOnly ? 'picker.ownOnly' : 'picker.anyListing')}
      />
    ) : (
      <NoResultsState />
    );

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('picker.search')} value={text} onChange={setText} />
      </Toolbar>
      <QueryContent query={listings} skeleton={<PropertyRowsSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            emptyState
          ) : (
            <PagedList
              query={listings}
              isGrouped
              renderItem={({ item }) => <PropertyRow property={item} onPress={() => onPick(item.id)} />}
            />
          )
        }
      </QueryContent>
    </>
  );
}
