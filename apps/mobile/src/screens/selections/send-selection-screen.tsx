import { hasAgentRights } from '@realtor/domain/staff/staff-member';
import { router, useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { DraftListings } from '../../features/selections/draft-listings.tsx';
import { MessageField } from '../../features/selections/message-field.tsx';
import type { SendMethod } from '../../features/selections/send-draft.ts';
import { useDraft, useDraftStore } from '../../features/selections/use-draft.ts';
import { useSendDraft } from '../../features/selections/use-send-draft.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { goBack } from '../../ui/go-back.ts';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { useConfirm } from '../../ui/use-confirm.ts';
import { DraftClientField } from './draft-client-field.tsx';
import { SendFooter } from './send-footer.tsx';
import { useRequestSelection } from './use-request-selection.ts';

export function SendSelectionScreen(): ReactNode {
  const { t } = useTranslation(['selections', 'common']);
  const { requestId } = useLocalSearchParams<{ requestId?: string }>();
  const { draftId, marks } = useRequestSelection(requestId);
  const { user } = useUserScope();
  const store = useDraftStore();
  const confirm = useConfirm();
  const hasListings = useDraft(draftId).properties.length > 0;
  const sending = useSendDraft(draftId, leaveScreen);

  function leaveScreen(method: SendMethod): void {
    if (draftId === null) {
      goBack();
    } else if (method !== 'myself') {
      router.dismissTo({ pathname: `/requests/${draftId}`, params: { tab: 'selections' } });
    }
  }

  async function clearDraft(): Promise<void> {
    const question = {
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('common:clear'),
    };
    if (await confirm(question)) {
      store.clearDraft(draftId);
    }
  }

  return (
    <Screen>
      <Header title={t('send.title')}>
        {hasListings && !sending.isPending && (
          <Button variant="plain" isCompact label={t('common:clear')} onPress={clearDraft} />
        )}
      </Header>
      {hasListings ? (
        <ScrollContent footer={<SendFooter key={draftId} draftId={draftId} sending={sending} />}>
          <DraftListings draftId={draftId} marks={marks} isDisabled={sending.isPending} />
          {hasAgentRights(user) && (
            <DraftClientField draftId={draftId} isDisabled={sending.isPending} onChange={sending.reset} />
          )}
          <MessageField draftId={draftId} isDisabled={sending.isPending} />
        </ScrollContent>
      ) : (
        <EmptyState
          icon={Layers}
          title={t('draft.empty.title')}
          message={t('draft.empty.message')}
          action={{ label: t('findListings'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
