import { formatRequestNumber } from '@realtor/domain/client-requests/request-formats';
import { formatDayAndTime } from '@realtor/domain/formats/dates';
import type { ApplicationDetail } from '@realtor/domain/mortgages/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { Card } from '../../ui/card.tsx';
import { joinPhraseWords } from '../../ui/join-phrase-words.ts';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { ApplicationStatusBadge } from './application-status-badge.tsx';
import { useLoanSummary } from './use-loan-summary.ts';

export function ApplicationCard({
  application,
  now,
}: {
  application: ApplicationDetail;
  now: Date;
}): ReactNode {
  const language = useLanguage();
  const { user } = useUserScope();
  const loanSummary = useLoanSummary(application);
  const { id, clientName, requestNumber, status, bank, programName, agent, createdAt } = application;
  const origin = agent.id === user.id ? formatRequestNumber(requestNumber) : agent.fullName;
  return (
    <Card onPress={() => router.push(`/mortgage/applications/${id}`)}>
      <View style={styles.heading}>
        <Text variant="headline" numberOfLines={1} style={styles.name}>
          {clientName ?? formatRequestNumber(requestNumber)}
        </Text>
        <ApplicationStatusBadge status={status} />
      </View>
      <Text>{loanSummary}</Text>
      <Text color="textSecondary">{`${programName} · ${bank}`}</Text>
      <Text variant="caption" color="textSecondary">
        {joinPhraseWords(`${origin} · ${formatDayAndTime(createdAt, now, language)}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
