import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import { selectCompleted, selectNeedingResult, selectUpcoming } from '@realtor/domain/showings/schedule';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { useRemoteShowings } from '../../features/showings/queries.ts';
import { ShowingCard } from '../../features/showings/showing-card.tsx';
import { useShowings } from '../../features/showings/use-showings.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ErrorState } from '../../ui/error-state.tsx';
import { SkeletonBlock } from '../../ui/skeleton.tsx';
import { RADII, SPACING } from '../../ui/tokens.ts';
import { useNow } from '../../ui/use-now.ts';

const CARD_HEIGHT = 92;

/** The user's own showings come from the cache. Those of the request's other owners need a connection. */
export function RequestShowingsTab({
  request,
  isReadOnly,
}: {
  request: ClientRequest;
  isReadOnly: boolean;
}): ReactNode {
  const { t } = useTranslation('showings');
  const { user } = useUserScope();
  const now = useNow();
  const cache = useShowings();
  const isOwner = request.owner.id === user.id;
  const serverList = useRemoteShowings(
    request.id,
    !isOwner || request.events.some(({ kind }) => kind === 'transferred'),
  );
  const ownShowings = cache.showings.filter(({ requestId }) => requestId === request.id);
  const ownIds = new Set(ownShowings.map(({ id }) => id));
  const otherShowings = serverList.data?.items.filter(
    ({ id, ownerId }) => ownerId !== user.id && !ownIds.has(id),
  );
  const showings = [...ownShowings, ...(otherShowings ?? [])];
  const openNewShowing = (): void =>
    router.push({ pathname: '/showings/new', params: { requestId: request.id } });

  if (showings.length > 0) {
    return (
      <View style={styles.cards}>
        {[
          ...selectNeedingResult(showings, now),
          ...selectUpcoming(showings, now),
          ...selectCompleted(showings),
        ].map((showing) => (
          <ShowingCard key={showing.id} showing={showing} now={now} context="request" />
        ))}
        {!isReadOnly && (
          <Button variant="secondary" icon={CalendarPlus} label={t('book')} onPress={openNewShowing} />
        )}
      </View>
    );
  }
  if (isOwner ? cache.status === 'loading' : serverList.isFetching) {
    return <SkeletonBlock height={CARD_HEIGHT} radius={RADII.card} />;
  }
  if (!isOwner && serverList.error) {
    return <ErrorState error={serverList.error} onRetry={() => serverList.refetch()} />;
  }
  return (
    <EmptyState
      icon={CalendarDays}
      title={t('empty.request.title')}
      message={t('empty.request.message')}
      action={isReadOnly ? undefined : { label: t('book'), onPress: openNewShowing }}
    />
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md } });
