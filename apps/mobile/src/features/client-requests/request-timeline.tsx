import type { ClientRequest, RequestEvent } from '@realtor/domain/client-requests/client-request';
import type { RequestChange } from '@realtor/domain/client-requests/request-changes';
import type { Comment } from '@realtor/domain/comments/comment';
import type { StaffSummary } from '@realtor/domain/staff/staff-summary';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import type { QueuedMutation } from '../../offline/collection-definition.ts';
import type { SyncState } from '../../offline/mutation-queue.ts';
import { Button } from '../../ui/button.tsx';
import { CommentRow } from '../../ui/comment-row.tsx';
import { SyncMark } from '../../ui/sync-mark.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { HistoryRow } from './history-row.tsx';

const PAGE_SIZE = 30;

type TimelineEntry = RequestEvent | (Comment & { syncState?: SyncState });

interface RequestTimelineProps {
  request: ClientRequest;
  mutations: QueuedMutation<RequestChange>[];
}

/** A failed comment is not part of the record, so queued comments are read from their mutations. */
function createTimeline({ request, mutations }: RequestTimelineProps, user: StaffSummary): TimelineEntry[] {
  const entries = new Map<string, TimelineEntry>(
    [...request.events, ...request.comments].map((entry) => [entry.id, entry]),
  );
  for (const { change, createdAt, errorCode } of mutations) {
    if (change.kind === 'comment') {
      const { id, text } = change.input;
      entries.set(id, {
        id,
        text,
        createdAt,
        author: user,
        syncState: errorCode === null ? 'pending' : 'failed',
      });
    }
  }
  return [...entries.values()].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

/** The latest comments and history entries of a request, oldest first. */
export function RequestTimeline(props: RequestTimelineProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { user } = useUserScope();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const entries = createTimeline(props, user);
  const hiddenCount = entries.length - visibleCount;

  return (
    <View style={styles.timeline}>
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="plain"
          label={t('history.showEarlier', { count: Math.min(hiddenCount, PAGE_SIZE) })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {entries
        .slice(-visibleCount)
        .map((entry) =>
          'kind' in entry ? (
            <HistoryRow key={entry.id} event={entry} />
          ) : (
            <CommentRow
              key={entry.id}
              comment={entry}
              isOwn={entry.author.id === user.id}
              mark={entry.syncState && <SyncMark state={entry.syncState} />}
            />
          ),
        )}
    </View>
  );
}

const styles = StyleSheet.create({ timeline: { gap: SPACING.lg, paddingTop: SPACING.xs } });
