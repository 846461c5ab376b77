import { type ClientRequest, isRequestClosed } from '@realtor/domain/client-requests/client-request';
import { formatClientLabel } from '@realtor/domain/client-requests/request-formats';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../features/client-requests/use-requests.ts';
import { CacheContent } from '../../ui/cache-content.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { NotFoundState } from '../../ui/error-state.tsx';
import { goBack } from '../../ui/go-back.ts';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';

interface EditableRequestScreenProps {
  title: string;
  children: (request: ClientRequest) => ReactNode;
}

/**
 * Frames a form for the request in the URL. `children` gets the request as it was when the screen opened:
 * an edit is the difference from what the user saw, and a change on another device must not drop typed text.
 */
export function EditableRequestScreen({ title, children }: EditableRequestScreenProps): ReactNode {
  const { t } = useTranslation(['clientRequests', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { request: currentRequest, status } = useRequest(id);
  const [request, setRequest] = useState(currentRequest);
  if (currentRequest !== null && request?.id !== currentRequest.id) {
    setRequest(currentRequest);
  }

  function renderContent(): ReactNode {
    if (request === null) {
      return (
        <CacheContent
          status={status}
          skeleton={<CardListSkeleton cardCount={3} />}
          offlineMessage={t('list.notDownloaded')}
        >
          <NotFoundState />
        </CacheContent>
      );
    }
    if (isRequestClosed(request)) {
      const action = { label: t('common:goBack'), onPress: goBack };
      return (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('form.closedTitle')}
          message={t('form.closedMessage')}
          action={action}
        />
      );
    }
    return children(request);
  }

  return (
    <Screen>
      <Header title={title} subtitle={request ? formatClientLabel(request) : undefined} />
      {renderContent()}
    </Screen>
  );
}
