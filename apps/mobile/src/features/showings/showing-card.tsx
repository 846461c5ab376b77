import { formatDayAndTime, formatTime } from '@realtor/domain/formats/dates';
import { needsResult } from '@realtor/domain/showings/schedule';
import { formatShowingClient } from '@realtor/domain/showings/showing-labels';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { useSyncState } from '../../offline/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Photo } from '../../ui/photo.tsx';
import { SyncMark } from '../../ui/sync-mark.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useExternalApps } from '../../ui/use-external-apps.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { ShowingStatusBadge } from './showing-status-badge.tsx';
import type { ShowingSummary } from './showings-collection.ts';

const PHOTO_SIZE = 68;

interface ShowingCardProps {
  showing: ShowingSummary;
  now: Date;
  /** Under a day's heading the card leaves out the day, and on a request it leaves out the client. */
  context: 'day' | 'needs-result' | 'request';
  /** Adds Call and Route. */
  isNext?: boolean;
}

/** Only the user's own showings open, because the phone holds no others. */
export function ShowingCard({ showing, now, context, isNext }: ShowingCardProps): ReactNode {
  const { t } = useTranslation('showings');
  const { user, isReadOnly } = useUserScope();
  const isOwn = showing.ownerId === user.id;
  const canRecordResult = isOwn && !isReadOnly && needsResult(showing, now);
  const summary = <CardSummary showing={showing} now={now} context={context} hasBadge={!canRecordResult} />;
  return (
    <Card style={styles.card}>
      {isOwn ? (
        <Touchable onPress={() => router.push(`/showings/${showing.id}`)}>{summary}</Touchable>
      ) : (
        summary
      )}
      {canRecordResult && (
        <Button
          isCompact
          variant="secondary"
          label={t('recordResult')}
          onPress={() => router.push(`/showings/${showing.id}/result`)}
        />
      )}
      {isNext && <QuickActions showing={showing} />}
    </Card>
  );
}

function CardSummary({
  showing,
  now,
  context,
  hasBadge,
}: ShowingCardProps & { hasBadge: boolean }): ReactNode {
  const language = useLanguage();
  const syncState = useSyncState(showing.id);
  const { startsAt, address, client, resultNote, property } = showing;
  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <View style={styles.timeLine}>
          <Text variant="headline">
            {context === 'day' ? formatTime(startsAt) : formatDayAndTime(startsAt, now, language)}
          </Text>
          {hasBadge && <ShowingStatusBadge showing={showing} now={now} />}
          <SyncMark state={syncState} />
        </View>
        <Text variant="bodyMedium" numberOfLines={2}>
          {address}
        </Text>
        {context !== 'request' && client && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {formatShowingClient(client)}
          </Text>
        )}
        {context === 'request' && resultNote !== '' && (
          <Text variant="caption" color="textSecondary">
            {resultNote}
          </Text>
        )}
      </View>
      <Photo image={property?.photo} thumbhash={property?.thumbhash} style={styles.photo} />
    </View>
  );
}

function QuickActions({ showing: { client, address } }: { showing: ShowingSummary }): ReactNode {
  const { t } = useTranslation(['showings', 'common']);
  const { callPhone, openRoute } = useExternalApps();
  return (
    <View style={styles.actions}>
      {client && (
        <Chip isStretched icon={Phone} label={t('common:call')} onPress={() => callPhone(client.phone)} />
      )}
      <Chip isStretched icon={Navigation} label={t('route')} onPress={() => openRoute(address)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.xs },
  texts: { flex: 1, gap: 2 },
  timeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADII.field },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
