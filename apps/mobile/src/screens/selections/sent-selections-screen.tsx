import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSentSelections } from '../../features/selections/queries.ts';
import { SelectionCard } from '../../features/selections/selection-card.tsx';
import { useShowingAgenda } from '../../features/showings/use-showings.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Header } from '../../ui/header.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { useNow } from '../../ui/use-now.ts';

export function SentSelectionsScreen(): ReactNode {
  const { t } = useTranslation('selections');
  const query = useSentSelections();
  const { upcoming } = useShowingAgenda(useNow());
  return (
    <Screen>
      <Header title={t('list.title')} />
      <QueryContent query={query} skeleton={<CardListSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Layers}
              title={t('tab.empty.title')}
              message={t('list.emptyMessage')}
              action={{ label: t('findListings'), onPress: () => router.dismissTo('/') }}
            />
          ) : (
            <PagedList
              query={query}
              renderItem={({ item }) => (
                // The key resets a recycled card's expanded state.
                <SelectionCard
                  key={item.id}
                  selection={item}
                  clientName={item.clientName ?? t('list.noClient')}
                  upcomingShowings={upcoming}
                  canBookShowing={item.requestId === null}
                  canManageLink
                />
              )}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
