import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PropertyRow, PropertyRowsSkeleton } from '../../features/properties/property-row.tsx';
import { useRecentProperties } from '../../features/properties/use-recent-properties.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { goBack } from '../../ui/go-back.ts';
import { List } from '../../ui/list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';

export function OpenedListings(): ReactNode {
  const { t } = useTranslation('search');
  return (
    <QueryContent query={useRecentProperties()} skeleton={<PropertyRowsSkeleton />}>
      {(properties) =>
        properties.length === 0 ? (
          <EmptyState
            icon={Eye}
            title={t('history.emptyOpenedTitle')}
            message={t('history.emptyOpenedMessage')}
            action={{ label: t('history.startSearch'), onPress: goBack }}
          />
        ) : (
          <List
            data={properties}
            isGrouped
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <PropertyRow property={item} onPress={() => router.push(`/properties/${item.id}`)} />
            )}
          />
        )
      }
    </QueryContent>
  );
}
