import { withdrawInternalRequestEndpoint } from '@realtor/domain/internal-requests/endpoints';
import type { InternalRequest } from '@realtor/domain/internal-requests/internal-request';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdempotentCall } from '../../api/use-idempotent-call.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { goBack } from '../../ui/go-back.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { useConfirm } from '../../ui/use-confirm.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { INTERNAL_REQUESTS_KEY } from './queries.ts';

/** Shown to the author until someone takes the request. */
export function WithdrawButton({ request }: { request: InternalRequest }): ReactNode {
  const { t } = useTranslation('internalRequests');
  const showError = useErrorToast();
  const { user } = useUserScope();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const withdraw = useMutation({
    mutationFn: useIdempotentCall(withdrawInternalRequestEndpoint),
    onSuccess: () => {
      showSuccessToast(t('detail.withdrawn'));
      goBack();
    },
    onError: showError,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: INTERNAL_REQUESTS_KEY }),
  });

  async function confirmWithdrawal(): Promise<void> {
    const question = {
      title: t('detail.withdrawQuestion'),
      message: t('detail.withdrawMessage'),
      confirmLabel: t('detail.withdraw'),
    };
    if (await confirm(question)) {
      withdraw.mutate({ id: request.id });
    }
  }

  if (request.status !== 'open' || request.author.id !== user.id) {
    return null;
  }
  return (
    <IconButton
      icon={Trash}
      label={t('detail.withdraw')}
      isDisabled={withdraw.isPending}
      onPress={confirmWithdrawal}
    />
  );
}
