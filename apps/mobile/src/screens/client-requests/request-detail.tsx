import { type ClientRequest, isRequestClosed } from '@realtor/domain/client-requests/client-request';
import type { RequestChange } from '@realtor/domain/client-requests/request-changes';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useUserScope } from '../../api/user-scope.ts';
import { FollowUpRow } from '../../features/client-requests/follow-up-row.tsx';
import { OwnerTiles } from '../../features/client-requests/owner-tiles.tsx';
import { RequestFacts } from '../../features/client-requests/request-facts.tsx';
import { RequestHeading } from '../../features/client-requests/request-heading.tsx';
import { RequestStatusBanner } from '../../features/client-requests/request-status-banner.tsx';
import { RequestTitle } from '../../features/client-requests/request-title.tsx';
import { useAddComment } from '../../features/client-requests/use-add-comment.ts';
import { useDistrictNames } from '../../features/districts/use-district-names.ts';
import { OfflineBanner } from '../../features/sync/offline-banner.tsx';
import type { QueuedMutation } from '../../offline/collection-definition.ts';
import { getSyncState } from '../../offline/mutation-queue.ts';
import { ActionTile, ActionTileRow } from '../../ui/action-tile.tsx';
import { BottomBar } from '../../ui/bottom-bar.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { CommentComposer } from '../../ui/comment-composer.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SyncMark } from '../../ui/sync-mark.tsx';
import { UnsentComment } from '../../ui/unsent-comment.tsx';
import { useExternalApps } from '../../ui/use-external-apps.ts';
import { RequestApplications } from '../mortgages/request-applications.tsx';
import { ClosedRequestLinks } from './closed-request-links.tsx';
import { RequestSheets, type SheetName } from './request-sheets.tsx';
import { RequestTabs, useRequestTab } from './request-tabs.tsx';

/** The scroll offset at which the client's name in the heading is no longer readable. */
const NAME_SCROLL_OFFSET = 24;

interface RequestDetailProps {
  request: ClientRequest;
  mutations: QueuedMutation<RequestChange>[];
  /** True for the user's own request, whose changes are queued. */
  isCached: boolean;
  onRefresh: () => Promise<unknown>;
}

export function RequestDetail({ request, mutations, isCached, onRefresh }: RequestDetailProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { user, isReadOnly: isSessionReadOnly } = useUserScope();
  const { callPhone } = useExternalApps();
  const getDistrictNames = useDistrictNames();
  const addComment = useAddComment(request.id, isCached);
  const tab = useRequestTab();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const [isNameScrolledOut, setIsNameScrolledOut] = useState(false);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  const canComment = !isRequestClosed(request) && !isSessionReadOnly;
  const canEdit = canComment && isCached;
  const syncState = getSyncState(mutations.filter(({ change }) => change.kind !== 'comment'));

  // The heading and its banner are the confirmation of a status change.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0 });
  }, [request.status, request.postponedUntil]);

  async function submitComment(text: string, commentId: string): Promise<void> {
    await addComment(text, commentId);
    requestAnimationFrame(() => scrollView.current?.scrollToEnd());
  }

  return (
    <Screen>
      <RequestTitle request={request} showsClientName={isNameScrolledOut}>
        {canEdit && (
          <IconButton icon={Ellipsis} label={t('detail.more')} onPress={() => setOpenSheet('menu')} />
        )}
      </RequestTitle>
      <ScrollContent
        ref={scrollView}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) => setIsNameScrolledOut(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)}
      >
        <OfflineBanner />
        <RequestHeading request={request} mark={syncState && <SyncMark state={syncState} />} />
        <RequestStatusBanner request={request} />
        <ActionTileRow>
          <ActionTile icon={Phone} label={t('detail.call')} onPress={() => callPhone(request.clientPhone)} />
          {canEdit && <OwnerTiles request={request} />}
          {canComment && user.officeRole === 'manager' && (
            <ActionTile
              icon={ArrowRightLeft}
              label={t('actions.transfer')}
              onPress={() => router.push(`/requests/${request.id}/transfer`)}
            />
          )}
        </ActionTileRow>
        {request.followUpAt !== null && (
          <RowGroup>
            <FollowUpRow
              request={request}
              dueAt={request.followUpAt}
              isReadOnly={!canEdit}
              onPress={canEdit ? () => router.push(`/requests/${request.id}/follow-up`) : undefined}
            />
          </RowGroup>
        )}
        {isCached && isRequestClosed(request) && <ClosedRequestLinks request={request} />}
        <RequestFacts request={request} districtNames={getDistrictNames(request.districtIds)} />
        <RequestApplications request={request} isReadOnly={!canEdit} />
        <RequestTabs
          request={request}
          mutations={mutations}
          isReadOnly={!canEdit}
          onReveal={(y) => scrollView.current?.scrollTo({ y })}
        />
      </ScrollContent>
      {canComment ? (
        // Hidden rather than unmounted, so that a failed send keeps its error and its comment id on another tab.
        <View style={tab !== 'comments' && styles.hidden}>
          <BottomBar>
            <CommentComposer threadId={request.id} onSubmit={submitComment} />
          </BottomBar>
        </View>
      ) : (
        <UnsentComment threadId={request.id} />
      )}
      <RequestSheets request={request} openSheet={openSheet} onChange={setOpenSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
