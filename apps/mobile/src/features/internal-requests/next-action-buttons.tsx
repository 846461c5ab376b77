import {
  addRedrawnPlanEndpoint,
  releaseInternalRequestEndpoint,
  takeInternalRequestEndpoint,
} from '@realtor/domain/internal-requests/endpoints';
import { getNextAction, type InternalRequest } from '@realtor/domain/internal-requests/internal-request';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PROPERTIES_KEY } from '../../api/query-keys.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { Button } from '../../ui/button.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { SPACING } from '../../ui/tokens.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';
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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
