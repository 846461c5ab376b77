import type { RequestHeader } from '@realtor/domain/client-requests/client-request';
import { clientRequestsContract, transferRequestEndpoint } from '@realtor/domain/client-requests/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdempotentCall } from '../../api/use-idempotent-call.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { useInvalidateRemoteRequests } from '../../features/client-requests/queries.ts';
import { useIsOffline, useOffline } from '../../offline/hooks.ts';
import { Banner } from '../../ui/banner.tsx';
import { BottomBar } from '../../ui/bottom-bar.tsx';
import { goBack } from '../../ui/go-back.ts';
import { Toolbar } from '../../ui/screen.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Text } from '../../ui/text.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { AgentOptions } from './agent-options.tsx';

export function TransferForm({ request }: { request: RequestHeader }): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { user } = useUserScope();
  const transferRequest = useIdempotentCall(transferRequestEndpoint);
  const offline = useOffline();
  const isOffline = useIsOffline();
  const invalidateRemoteRequests = useInvalidateRemoteRequests();
  const [recipient, setRecipient] = useState<StaffMember | null>(null);

  const send = useMutation({
    mutationFn: (agent: StaffMember) =>
      offline.writeOnline(clientRequestsContract, request.id, () =>
        transferRequest({ id: request.id, toId: agent.id }),
      ),
    onSuccess: (_reply, agent) => {
      showSuccessToast(t('transfer.saved', { name: agent.fullName }));
      if (request.owner.id === user.id) {
        router.dismissTo('/requests');
      } else {
        void invalidateRemoteRequests();
        goBack();
      }
    },
  });

  return (
    <>
      <Toolbar>
        <Text color="textSecondary">{t('transfer.subtitle')}</Text>
      </Toolbar>
      <AgentOptions selectedId={recipient?.id} excludedId={request.owner.id} onSelect={setRecipient} />
      <BottomBar>
        {isOffline && <Banner icon={CloudOff} text={t('transfer.offline')} />}
        <SubmitButton
          label={recipient ? t('transfer.confirm', { name: recipient.fullName }) : t('actions.transfer')}
          mutation={send}
          isDisabled={recipient === null || isOffline || send.isSuccess}
          onPress={() => recipient && send.mutate(recipient)}
        />
      </BottomBar>
    </>
  );
}
