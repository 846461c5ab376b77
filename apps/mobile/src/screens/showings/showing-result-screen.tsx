import { isRequestClosed } from '@realtor/domain/client-requests/client-request';
import { hasStarted } from '@realtor/domain/showings/schedule';
import type { Showing } from '@realtor/domain/showings/showing';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../features/client-requests/use-requests.ts';
import { ResultForm } from '../../features/showings/result-form.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { goBack } from '../../ui/go-back.ts';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { useNow } from '../../ui/use-now.ts';
import { ShowingContent } from './showing-content.tsx';
import { WrongStatusState } from './wrong-status-state.tsx';

export function ShowingResultScreen(): ReactNode {
  const { t } = useTranslation('showings');
  return (
    <Screen>
      <Header title={t('recordResult')} />
      <ShowingContent isSnapshot>{(showing) => <ResultSteps showing={showing} />}</ShowingContent>
    </Screen>
  );
}

function ResultSteps({ showing }: { showing: Showing }): ReactNode {
  const { t } = useTranslation('showings');
  const now = useNow();
  const { request } = useRequest(showing.requestId);
  const [isSaved, setIsSaved] = useState(false);

  function finishResult(): void {
    // The showing's client stands for a request that the phone has not downloaded yet.
    const hasOpenRequest = request ? !isRequestClosed(request) : showing.client !== null;
    if (hasOpenRequest) {
      playSuccessHaptic();
      setIsSaved(true);
    } else {
      showSuccessToast(t('result.saved'));
      goBack();
    }
  }

  if (showing.status !== 'scheduled') {
    return <WrongStatusState code="showing_completed" />;
  }
  if (!hasStarted(showing, now)) {
    return <WrongStatusState code="showing_not_started" />;
  }
  return isSaved ? (
    <FollowUpOffer showing={showing} />
  ) : (
    <ResultForm showing={showing} onSaved={finishResult} />
  );
}

function FollowUpOffer({ showing: { requestId, client } }: { showing: Showing }): ReactNode {
  const { t } = useTranslation('showings');
  const footer = (
    <>
      <Button
        label={t('result.setFollowUp')}
        onPress={() => router.replace(`/requests/${requestId}/follow-up`)}
      />
      <Button variant="plain" isCompact label={t('result.skip')} onPress={goBack} />
    </>
  );
  return (
    <ScrollContent footer={footer}>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('result.saved')}
        message={t('result.followUpMessage', { name: client?.name })}
      />
    </ScrollContent>
  );
}
