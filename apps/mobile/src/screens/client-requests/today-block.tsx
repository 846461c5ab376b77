import { selectDueFollowUps } from '@realtor/domain/client-requests/follow-ups';
import type { RequestSummary } from '@realtor/domain/client-requests/request-summary';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { FollowUpRow } from '../../features/client-requests/follow-up-row.tsx';
import { useShowingText } from '../../features/client-requests/use-step-text.ts';
import type { ShowingSummary } from '../../features/showings/showings-collection.ts';
import type { ShowingAgenda } from '../../features/showings/use-showings.ts';
import { RowGroup } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SectionTitle } from '../../ui/section.tsx';
import { SPACING } from '../../ui/tokens.ts';

const INITIAL_FOLLOW_UP_COUNT = 2;
const FOLLOW_UP_PAGE_SIZE = 10;

interface TodayBlockProps {
  requests: RequestSummary[];
  agenda: ShowingAgenda;
  now: Date;
}

function formatShowingDetails({ address, client }: ShowingSummary): string {
  return client ? `${address} · ${client.name}` : address;
}

/** The next showing, the follow-ups that are due, and the showings without a result. */
export function TodayBlock({
  requests,
  agenda: { upcoming, needingResult },
  now,
}: TodayBlockProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { isReadOnly } = useUserScope();
  const describeShowing = useShowingText(now);
  const [visibleCount, setVisibleCount] = useState(INITIAL_FOLLOW_UP_COUNT);
  const followUps = selectDueFollowUps(requests, now);
  const [nextShowing] = upcoming;
  const [oldestUnrecorded] = needingResult;
  if (!nextShowing && !oldestUnrecorded && followUps.length === 0) {
    return null;
  }

  return (
    <View style={styles.block}>
      <SectionTitle title={t('today.title')} />
      <RowGroup>
        {nextShowing && (
          <ListRow
            title={describeShowing(nextShowing.startsAt)}
            subtitle={formatShowingDetails(nextShowing)}
            leading={<IconTile icon={Calendar} />}
            onPress={() => router.push(`/showings/${nextShowing.id}`)}
          />
        )}
        {followUps.slice(0, visibleCount).map((request) => (
          <FollowUpRow
            key={request.id}
            showsClient
            request={request}
            dueAt={request.followUpAt}
            isReadOnly={isReadOnly}
            onPress={() => router.push(`/requests/${request.id}`)}
          />
        ))}
        {followUps.length > visibleCount && (
          <ListRow
            title={t('today.moreFollowUps', { count: followUps.length - visibleCount })}
            leading={<IconTile icon={AlarmClock} tone="neutral" />}
            onPress={() => setVisibleCount(visibleCount + FOLLOW_UP_PAGE_SIZE)}
          />
        )}
        {oldestUnrecorded && (
          <ListRow
            title={t('today.results', { count: needingResult.length })}
            subtitle={formatShowingDetails(oldestUnrecorded)}
            leading={<IconTile icon={ClipboardPen} tone="warning" />}
            onPress={() => router.push(`/showings/${oldestUnrecorded.id}${isReadOnly ? '' : '/result'}`)}
          />
        )}
      </RowGroup>
      <SectionTitle title={t('today.allRequests')} />
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
