import {
  addRedrawnPlanEndpoint,
  releaseInternalRequestEndpoint,
  takeInternalRequestEndpoint,
  withdrawInternalRequestEndpoint,
} from '@realtor/domain/internal-requests/endpoints';
import { getNextAction, type InternalRequest } from '@realtor/domain/internal-requests/internal-request';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PROPERTIES_KEY } from '../../api/query-keys.ts';
import { useIdempotentCall } from '../../api/use-idempotent-call.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { Button } from '../../ui/button.tsx';
import { goBack } from '../../ui/go-back.ts';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useConfirm } from '../../ui/use-confirm.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { INTERNAL_REQUESTS_KEY } from './queries.ts';
import { useInternalWrite } from './use-internal-write.ts';

/** The buttons for the step that the user can take next, if there is one. */
export function NextActionButtons({ request }: { request: InternalRequest }): ReactNode {
  const { t } = useTranslation('internalRequests');
  const showError = useErrorToast();
  const { user } = useUserScope();
  const queryClient = useQueryClient();
  const take = useInternalWrite(takeInternalRequestEndpoint);
  const release = useInternalWrite(releaseInternalRequestEndpoint);
  const addPlan = useInternalWrite(addRedrawnPlanEndpoint);
  const { id } = request;
  const callbacks = {
    onSuccess: playSuccessHaptic,
    onError: showError,
  };

  function addPlanToListing(): void {
    addPlan.mutate(
      { id },
      { ...callbacks, onSettled: () => queryClient.invalidateQueries({ queryKey: PROPERTIES_KEY }) },
    );
  }

  switch (getNextAction(request, user)) {
    case 'take':
      return (
        <Button
          label={t('detail.take')}
          isBusy={take.isPending}
          onPress={() => take.mutate({ id }, callbacks)}
        />
      );
    case 'finish':
      return (
        <View style={styles.buttons}>
          <Button
            variant="muted"
            label={t('detail.release')}
            isBusy={release.isPending}
            onPress={() => release.mutate({ id }, callbacks)}
            style={styles.button}
          />
          <Button
            label={t('detail.finish')}
            onPress={() => router.push(`/internal-requests/${id}/finish`)}
            style={styles.button}
          />
        </View>
      );
    case 'addPlan':
      return <Button label={t('detail.addPlan')} isBusy={addPlan.isPending} onPress={addPlanToListing} />;
    case null:
      return null;
  }
}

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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
