import { createChoiceFromCard, type PropertyChoice } from '@realtor/domain/showings/property-choice';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePropertyLookup } from '../../features/showings/queries.ts';
import { ShowingPropertyRow } from '../../features/showings/showing-property-row.tsx';
import { useIsOffline } from '../../offline/hooks.ts';
import { Banner } from '../../ui/banner.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { List } from '../../ui/list.tsx';
import { NoResultsState } from '../../ui/no-results-state.tsx';
import { Toolbar } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { RowListSkeleton } from '../../ui/skeleton.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { searchChoices, useKnownProperties } from './use-known-properties.ts';

interface PropertyOptionsProps {
  requestId: string | null;
  /** Null means that the showing has just an address. */
  onChoose: (choice: PropertyChoice | null) => void;
}

/** Lists matching listings from the phone at once, and adds the server's when they arrive. */
export function PropertyOptions({ requestId, onChoose }: PropertyOptionsProps): ReactNode {
  const { t } = useTranslation('showings');

  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const lookup = usePropertyLookup(query, query !== '' && !isOffline);
  const knownChoices = searchChoices(useKnownProperties(requestId), query);
  const knownIds = new Set(knownChoices.map(({ id }) => id));
  const foundCards = lookup.data?.items.filter(({ id }) => !knownIds.has(id)) ?? [];
  const choices = [...knownChoices, ...foundCards.map(createChoiceFromCard)];

  function renderEmptyState(): ReactNode {
    if (lookup.isFetching) {
      return <RowListSkeleton />;
    }
    const action = { label: t('picker.useAddress'), onPress: () => onChoose(null) };
    return query === '' ? (
      <EmptyState
        icon={Search}
        tone="neutral"
        title={t('picker.emptyTitle')}
        message={t('picker.emptyMessage')}
        action={action}
      />
    ) : (
      <NoResultsState action={action} />
    );
  }

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('picker.search')} value={text} onChange={setText} />
        {(isOffline || lookup.isError) && <Banner icon={CloudOff} text={t('picker.offline')} />}
      </Toolbar>
      {choices.length === 0 ? (
        renderEmptyState()
      ) : (
        <List
          data={choices}
          isGrouped
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ShowingPropertyRow
              property={item.property}
              address={item.address}
              onPress={() => onChoose(item)}
            />
          )}
        />
      )}
    </>
  );
}
