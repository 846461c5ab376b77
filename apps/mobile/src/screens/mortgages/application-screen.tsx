import type { ApplicationDetail, Decision } from '@realtor/domain/mortgages/endpoints';
import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { RequestLinkRow } from '../../features/client-requests/request-link-row.tsx';
import { useApplication } from '../../features/mortgages/application-queries.ts';
import { ApplicationSummary } from '../../features/mortgages/application-summary.tsx';
import { DecisionSheet } from '../../features/mortgages/decision-sheet.tsx';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { Header } from '../../ui/header.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { ROW_LEADING_SIZE, SPACING } from '../../ui/tokens.ts';
import { ApplicationDocuments } from './application-documents.tsx';

const DECISION_STATUSES = ['rejected', 'approved'] as const;

export function ApplicationScreen(): ReactNode {
  const { t } = useTranslation('mortgages');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useUserScope();
  const queryClient = useQueryClient();
  const query = useApplication(id);
  const [openSheet, setOpenSheet] = useState<Decision['status'] | null>(null);
  const canDecide = user.officeRole === 'broker' && query.data?.status === 'submitted';

  const decisionButtons = (
    <View style={styles.buttons}>
      {DECISION_STATUSES.map((status) => (
        <Button
          key={status}
          variant={status === 'approved' ? 'primary' : 'danger'}
          label={t(`decision.${status}.action`)}
          onPress={() => setOpenSheet(status)}
          style={styles.button}
        />
      ))}
    </View>
  );

  return (
    <Screen>
      <Header title={t('detail.title')} subtitle={query.data?.clientName ?? undefined} />
      <QueryContent query={query} offlineMessage={t('offline')} skeleton={<CardListSkeleton cardCount={3} />}>
        {(application) => (
          <ScrollContent
            footer={canDecide && decisionButtons}
            onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
          >
            <ApplicationSummary application={application} />
            {canDecide && <ApplicationDocuments requestId={application.requestId} />}
            <PeopleRows application={application} />
          </ScrollContent>
        )}
      </QueryContent>
      {DECISION_STATUSES.map((status) => (
        <DecisionSheet
          key={status}
          applicationId={id}
          status={status}
          isOpen={openSheet === status}
          onClose={() => setOpenSheet(null)}
        />
      ))}
    </Screen>
  );
}

function PeopleRows({ application }: { application: ApplicationDetail }): ReactNode {
  const { t } = useTranslation('mortgages');
  const { user } = useUserScope();
  const { agent, clientName, requestId, requestNumber } = application;
  return (
    <RowGroup>
      {clientName !== null && (
        <RequestLinkRow request={{ id: requestId, number: requestNumber, clientName }} />
      )}
      {agent.id !== user.id && (
        <ListRow
          leading={<Avatar fullName={agent.fullName} avatarUrl={agent.avatarUrl} size={ROW_LEADING_SIZE} />}
          title={agent.fullName}
          subtitle={t('detail.agent')}
          onPress={() => router.push(`/staff/${agent.id}`)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
