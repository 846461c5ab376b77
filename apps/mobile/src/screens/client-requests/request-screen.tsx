import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/failures.ts';
import { useRemoteRequest } from '../../features/client-requests/queries.ts';
import { useRequest } from '../../features/client-requests/use-requests.ts';
import { useOffline } from '../../offline/hooks.ts';
import { ErrorState } from '../../ui/error-state.tsx';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { RADII } from '../../ui/tokens.ts';
import { UnsentComment } from '../../ui/unsent-comment.tsx';
import { RequestDetail } from './request-detail.tsx';

export function RequestScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequestContent key={id} id={id} />;
}

/** Shows one of the user's own requests from the cache, and any other from the server. */
function RequestContent({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { loop } = useOffline();
  const { request, mutations, status } = useRequest(id);
  const remote = useRemoteRequest(request === null && status !== 'loading' ? id : null);
  const isRemoved = getErrorCode(remote.error) === 'not_found';

  if (request) {
    return (
      <RequestDetail request={request} mutations={mutations} isCached onRefresh={() => loop.refresh()} />
    );
  }
  if (remote.data && !isRemoved) {
    return (
      <RequestDetail
        request={remote.data}
        mutations={[]}
        isCached={false}
        onRefresh={() => remote.refetch()}
      />
    );
  }
  return (
    <Screen>
      <Header title={t('detail.untitled')} />
      {remote.error && !remote.isFetching ? (
        <ErrorState
          error={remote.error}
          onRetry={() => remote.refetch()}
          offlineMessage={t('detail.offline')}
        />
      ) : (
        <Skeleton>
          <SkeletonBlock width="60%" height={26} />
          <SkeletonBlock width="40%" />
          <SkeletonBlock height={60} radius={RADII.button} />
          <SkeletonBlock height={146} radius={RADII.card} />
          <SkeletonBlock height={44} radius={RADII.field} />
        </Skeleton>
      )}
      {isRemoved && <UnsentComment threadId={id} isThreadRemoved />}
    </Screen>
  );
}
