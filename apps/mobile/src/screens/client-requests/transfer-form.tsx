import type { RequestHeader } from '@realtor/domain/client-requests/client-request';
import { clientRequestsContract, transferRequestEndpoint } from '@realtor/domain/client-requests/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { useInvalidateRemoteRequests } from '../../features/client-requests/queries.ts';
import { SubmitButton } from '../../features/client-requests/submit-button.tsx';
import { useIsOffline, useOffline } from '../../offline/hooks.ts';
import { Banner } from '../../ui/banner.tsx';
import { Toolbar } from '../../ui/screen.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { AgentOptions } from './agent-options.tsx';

interface Transfer {
  recipient: StaffMember;
  /** A repeat after a lost response must not be refused for the transfer that it made itself. */
  idempotencyKey: string;
}

export function TransferForm({ request, onDone }: { request: RequestHeader; onDone: () => void }): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { api, user } = useUserScope();
  const { createId } = useAdapters();
  const offline = useOffline();
  const isOffline = useIsOffline();
  const invalidateRemoteRequests = useInvalidateRemoteRequests();
  const [transfer, setTransfer] = useState<Transfer | null>(null);

  const send = useMutation({
    mutationFn: ({ recipient, idempotencyKey }: Transfer) =>
      offline.writeOnline(clientRequestsContract, request.id, () =>
        api.call(transferRequestEndpoint, { id: request.id, toId: recipient.id }, { idempotencyKey }),
      ),
    onSuccess: (_reply, { recipient }) => {
      onDone();
      showSuccessToast(t('transfer.saved', { name: recipient.fullName }));
      if (request.owner.id === user.id) {
        router.dismissTo('/requests');
      } else {
        void invalidateRemoteRequests();
      }
    },
  });

  return (
    <>
      <AgentOptions
        selectedId={transfer?.recipient.id}
        excludedId={request.owner.id}
        onSelect={(recipient) => setTransfer({ recipient, idempotencyKey: createId() })}
      />
      <Toolbar>
        {isOffline && <Banner icon={CloudOff} text={t('transfer.offline')} />}
        <SubmitButton
          label={
            transfer ? t('transfer.confirm', { name: transfer.recipient.fullName }) : t('actions.transfer')
          }
          mutation={send}
          isDisabled={transfer === null || isOffline}
          onPress={() => transfer && send.mutate(transfer)}
        />
      </Toolbar>
    </>
  );
}
