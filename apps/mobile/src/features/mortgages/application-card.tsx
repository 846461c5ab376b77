import { formatRequestNumber } from '@realtor/domain/client-requests/request-formats';
import { formatDayAndTime } from '@realtor/domain/formats/dates';
import type { ApplicationDetail } from '@realtor/domain/mortgages/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUserScope } from '../../api/user-scope.ts';
import { Card } from '../../ui/card.tsx';
import { joinPhraseWords } from '../../ui/join-phrase-words.ts';
import { Text } from '../../ui/text.tsx';
import { TitleRow } from '../../ui/title-row.tsx';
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
      <TitleRow title={clientName ?? formatRequestNumber(requestNumber)}>
        <ApplicationStatusBadge status={status} />
      </TitleRow>
      <Text>{loanSummary}</Text>
      <Text color="textSecondary">{`${programName} · ${bank}`}</Text>
      <Text variant="caption" color="textSecondary">
        {joinPhraseWords(`${origin} · ${formatDayAndTime(createdAt, now, language)}`)}
      </Text>
    </Card>
  );
}
