import { router, useLocalSearchParams } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DevelopmentCard } from '../../features/developments/development-card.tsx';
import { useDevelopment, useDevelopmentProperties } from '../../features/developments/queries.ts';
import { UnitBrowser } from '../../features/developments/unit-browser.tsx';
import { PropertyRow } from '../../features/properties/property-row.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { goBack } from '../../ui/go-back.ts';
import { Header } from '../../ui/header.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen, Toolbar } from '../../ui/screen.tsx';
import { CardListSkeleton, Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { HEIGHTS, RADII } from '../../ui/tokens.ts';

/** A development without units lists its properties instead of a grid. */
export function DevelopmentScreen(): ReactNode {
  const { id, requestId } = useLocalSearchParams<{ id: string; requestId?: string }>();
  const { t } = useTranslation('developments');
  const query = useDevelopment(id);

  function openProperty(propertyId: string): void {
    router.push({ pathname: `/properties/${propertyId}`, params: { requestId } });
  }

  return (
    <Screen>
      <Header title={query.data?.name ?? t('title')} />
      <QueryContent query={query} skeleton={<DevelopmentSkeleton />}>
        {(development) => (
          <>
            <Toolbar>
              <DevelopmentCard development={development} />
            </Toolbar>
            {development.units.length > 0 ? (
              <UnitBrowser
                key={id}
                development={development}
                onOpenProperty={openProperty}
                onRefresh={query.refetch}
              />
            ) : (
              <DevelopmentProperties developmentId={id} onOpenProperty={openProperty} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

interface DevelopmentPropertiesProps {
  developmentId: string;
  onOpenProperty: (propertyId: string) => void;
}

function DevelopmentProperties({ developmentId, onOpenProperty }: DevelopmentPropertiesProps): ReactNode {
  const { t } = useTranslation(['developments', 'common']);
  const query = useDevelopmentProperties(developmentId);
  return (
    <QueryContent query={query} skeleton={<CardListSkeleton />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon={Building}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('common:goBack'), onPress: goBack }}
          />
        ) : (
          <PagedList
            query={query}
            isGrouped
            renderItem={({ item }) => <PropertyRow property={item} onPress={() => onOpenProperty(item.id)} />}
          />
        )
      }
    </QueryContent>
  );
}

function DevelopmentSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={96} radius={RADII.card} />
      <SkeletonBlock height={HEIGHTS.chip} radius={RADII.round} />
      <SkeletonBlock width="75%" height={24} />
      <SkeletonBlock height={480} radius={RADII.card} />
    </Skeleton>
  );
}
