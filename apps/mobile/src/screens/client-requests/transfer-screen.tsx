import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import { formatClientLabel } from '@realtor/domain/client-requests/request-formats';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoteRequest } from '../../features/client-requests/queries.ts';
import { useRequest } from '../../features/client-requests/use-requests.ts';
import { Header } from '../../ui/header.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { TransferForm } from './transfer-form.tsx';

/** Not a sheet: a transfer removes the request's screen, which on iOS must not happen under an open sheet. */
export function TransferScreen(): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { id } = useLocalSearchParams<{ id: string }>();
  const cache = useRequest(id);
  // The first version that loads stays, because the transfer takes the request out of the cache.
  const [snapshot, setSnapshot] = useState<ClientRequest>();
  const remote = useRemoteRequest(!snapshot && !cache.request && cache.status !== 'loading' ? id : null);
  const loadedRequest = cache.request ?? remote.data;
  if (!snapshot && loadedRequest) {
    setSnapshot(loadedRequest);
  }

  return (
    <Screen>
      <Header title={t('transfer.title')} subtitle={snapshot && formatClientLabel(snapshot)} />
      <QueryContent
        query={{ ...remote, data: snapshot }}
        skeleton={<CardListSkeleton />}
        offlineMessage={t('transfer.offline')}
      >
        {(request) => <TransferForm request={request} />}
      </QueryContent>
    </Screen>
  );
}
