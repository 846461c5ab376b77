import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FinishForm } from '../../features/internal-requests/finish-form.tsx';
import { useInternalRequest } from '../../features/internal-requests/queries.ts';
import { Header } from '../../ui/header.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';

export function FinishScreen(): ReactNode {
  const { t } = useTranslation('internalRequests');
  const query = useInternalRequest(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen>
      <Header title={t('finish.title')} />
      <QueryContent query={query} offlineMessage={t('offline')} skeleton={<CardListSkeleton cardCount={2} />}>
        {(request) => <FinishForm request={request} />}
      </QueryContent>
    </Screen>
  );
}
