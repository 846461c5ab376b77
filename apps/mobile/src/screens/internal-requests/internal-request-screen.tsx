import { formatRequestNumber } from '@realtor/domain/client-requests/request-formats';
import type { InternalRequest } from '@realtor/domain/internal-requests/internal-request';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { getErrorCode } from '../../api/failures.ts';
import { RequestLinkRow } from '../../features/client-requests/request-link-row.tsx';
import {
  InternalCommentComposer,
  InternalComments,
} from '../../features/internal-requests/internal-comments.tsx';
import { InternalRequestSummary } from '../../features/internal-requests/internal-request-summary.tsx';
import { NextActionButtons } from '../../features/internal-requests/next-action-buttons.tsx';
import { useInternalRequest } from '../../features/internal-requests/queries.ts';
import { WithdrawButton } from '../../features/internal-requests/withdraw-button.tsx';
import { PropertyRow } from '../../features/properties/property-row.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { Header } from '../../ui/header.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { UnsentComment } from '../../ui/unsent-comment.tsx';

export function InternalRequestScreen(): ReactNode {
  const { t } = useTranslation('internalRequests');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInternalRequest(id);
  const { data } = query;
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <Screen>
      <Header
        title={data ? t(`kinds.${data.kind}`) : t('detail.title')}
        subtitle={data && formatRequestNumber(data.number)}
      >
        {data && <WithdrawButton request={data} />}
      </Header>

      <QueryContent query={query} offlineMessage={t('offline')} skeleton={<CardListSkeleton cardCount={3} />}>
        {(request) => (
          <ScrollContent
            ref={scrollView}
            onRefresh={() => query.refetch()}
            footer={
              <>
                <InternalCommentComposer
                  internalRequestId={id}
                  onSent={() => requestAnimationFrame(() => scrollView.current?.scrollToEnd())}
                />
                <NextActionButtons request={request} />
              </>
            }
          >
            <InternalRequestSummary request={request} />
            <SubjectRows request={request} />
            <InternalComments comments={request.comments} />
          </ScrollContent>
        )}
      </QueryContent>
      {getErrorCode(query.error) === 'not_found' && <UnsentComment threadId={id} isThreadRemoved />}
    </Screen>
  );
}

function SubjectRows({ request: { property, clientRequest } }: { request: InternalRequest }): ReactNode {
  if (!property && !clientRequest) {
    return null;
  }
  return (
    <RowGroup>
      {property && (
        <PropertyRow property={property} onPress={() => router.push(`/properties/${property.id}`)} />
      )}
      {clientRequest && <RequestLinkRow request={clientRequest} />}
    </RowGroup>
  );
}
