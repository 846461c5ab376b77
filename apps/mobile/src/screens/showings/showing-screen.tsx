import { formatDayAndTime } from '@realtor/domain/formats/dates';
import { formatMetro } from '@realtor/domain/properties/property-formats';
import { hasReminderPassed } from '@realtor/domain/showings/schedule';
import type { Showing } from '@realtor/domain/showings/showing';
import { formatReminder } from '@realtor/domain/showings/showing-labels';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { ShowingPropertyRow } from '../../features/showings/showing-property-row.tsx';
import { ClientSection, DoorSection, NoteSection } from '../../features/showings/showing-sections.tsx';
import { ShowingStatusBadge } from '../../features/showings/showing-status-badge.tsx';
import { OfflineBanner } from '../../features/sync/offline-banner.tsx';
import { useOffline, useSyncState } from '../../offline/hooks.ts';
import { RowGroup } from '../../ui/card.tsx';
import { Header } from '../../ui/header.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SyncMark } from '../../ui/sync-mark.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';
import { PrimaryShowingAction, ShowingActionTiles } from './showing-actions.tsx';
import { ShowingContent } from './showing-content.tsx';

export function ShowingScreen(): ReactNode {
  const { t } = useTranslation('showings');
  return (
    <Screen>
      <Header title={t('detail.title')} />
      <ShowingContent>{(showing) => <ShowingDetail showing={showing} />}</ShowingContent>
    </Screen>
  );
}

function ShowingDetail({ showing }: { showing: Showing }): ReactNode {
  const { t } = useTranslation('showings');
  const language = useLanguage();
  const now = useNow();
  const { loop } = useOffline();
  const { isReadOnly } = useUserScope();
  const { client, property, doorContact } = showing;
  return (
    <ScrollContent
      onRefresh={() => loop.refresh()}
      footer={!isReadOnly && <PrimaryShowingAction showing={showing} now={now} />}
    >
      <OfflineBanner />
      <ShowingHeading showing={showing} now={now} />
      {showing.status === 'scheduled' && <ShowingActionTiles showing={showing} />}
      {property && (
        <RowGroup>
          <ShowingPropertyRow
            property={property}
            onPress={() => router.push(`/properties/${showing.propertyId}`)}
          />
        </RowGroup>
      )}
      <NoteSection title={t('detail.result')} text={showing.resultNote} />
      {client && <ClientSection client={client} requestId={showing.requestId} />}
      {doorContact && <DoorSection contact={doorContact} />}
      <NoteSection title={t('form.notes')} text={showing.notes} />
      {showing.status === 'scheduled' && !hasReminderPassed(showing, now) && (
        <RowGroup>
          <ValueRow label={t('form.reminder')} value={formatReminder(showing.reminderMin, language)} />
        </RowGroup>
      )}
    </ScrollContent>
  );
}

function ShowingHeading({ showing, now }: { showing: Showing; now: Date }): ReactNode {
  const language = useLanguage();
  const syncState = useSyncState(showing.id);
  const metro = showing.property && formatMetro(showing.property, language);
  return (
    <View style={styles.heading}>
      <View style={styles.line}>
        <Text role="heading" variant="title" style={styles.lineText}>
          {formatDayAndTime(showing.startsAt, now, language)}
        </Text>
        <ShowingStatusBadge showing={showing} now={now} />
      </View>
      <View style={styles.line}>
        <Text variant="row" selectable style={styles.lineText}>
          {showing.address}
        </Text>
        <SyncMark state={syncState} />
      </View>
      {metro !== null && <Text color="textSecondary">{metro}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  lineText: { flexGrow: 1, flexShrink: 1 },
});
