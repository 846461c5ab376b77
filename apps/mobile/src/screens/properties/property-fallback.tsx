import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailSkeleton } from '../../features/properties/detail-skeleton.tsx';
import type { PropertyQuery } from '../../features/properties/use-property.ts';
import { NotFoundState } from '../../ui/error-state.tsx';
import { Header } from '../../ui/header.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';

/** The loading, offline, error or not-found state of a screen that has no listing or image to show. */
export function PropertyFallback({ query }: { query: PropertyQuery }): ReactNode {
  const { t } = useTranslation('properties');
  return (
    <Screen>
      <Header title={t('title')} />
      <QueryContent query={query} skeleton={<DetailSkeleton />} offlineMessage={t('offline')}>
        {() => <NotFoundState />}
      </QueryContent>
    </Screen>
  );
}
