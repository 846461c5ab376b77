import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { useOffline } from '../../offline/hooks.ts';
import { showErrorToast, showSuccessToast } from '../../ui/toast.tsx';
import { useErrorText } from '../../ui/use-error-text.ts';
import { useLanguage } from '../../ui/use-language.ts';
import type { DraftId } from './draft-store.ts';
import { SELECTIONS_KEY } from './queries.ts';
import { sendDraft, type SendMethod } from './send-draft.ts';
import { useDraftStore } from './use-draft.ts';

export type DraftSending = UseMutationResult<'sent' | 'dismissed', Error, SendMethod>;

/** `onSent` runs only while the screen is still open. */
export function useSendDraft(draftId: DraftId, onSent: (method: SendMethod) => void): DraftSending {
  const { api } = useUserScope();
  const { shareSheet } = useAdapters();
  const { t } = useTranslation('selections');
  const { translateError } = useErrorText();
  const offline = useOffline();
  const store = useDraftStore();
  const language = useLanguage();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (method: SendMethod) =>
      sendDraft({ api, offline, shareSheet, store, language }, draftId, method),
    onSuccess: (result, method) => {
      if (result === 'dismissed') {
        return;
      }
      showSuccessToast(t(method === 'email' ? 'send.emailed' : 'send.shared'));
      if (navigation.isFocused()) {
        onSent(method);
      }
    },
    onError: (error) => {
      // The open screen shows the error inline.
      if (!navigation.isFocused()) {
        showErrorToast(t('send.failed', { reason: translateError(error) }));
      }
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: SELECTIONS_KEY }),
  });
}
