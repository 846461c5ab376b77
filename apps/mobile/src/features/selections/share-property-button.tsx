import { createSelectionEndpoint, markSelectionSharedEndpoint } from '@realtor/domain/selections/endpoints';
import { formatShareText } from '@realtor/domain/selections/selection-formats';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { SELECTIONS_KEY } from './queries.ts';

/** Shares the link of a selection that holds only this listing, and leaves every draft as it is. */
export function SharePropertyButton({ propertyId }: { propertyId: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useUserScope();
  const { shareSheet, createId } = useAdapters();
  const showError = useErrorToast();
  const language = useLanguage();
  const queryClient = useQueryClient();
  // A retry after a failure or a dismissed sheet reuses the selection.
  const [selectionId, setSelectionId] = useState(createId);

  async function shareProperty(): Promise<void> {
    const selection = await api.call(createSelectionEndpoint, {
      id: selectionId,
      propertyIds: [propertyId],
      language,
    });
    if ((await shareSheet.shareText(formatShareText(selection, language))) === 'shared') {
      setSelectionId(createId());
      await api.call(markSelectionSharedEndpoint, { id: selection.id });
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareProperty,
    onError: showError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: SELECTIONS_KEY }),
  });

  return (
    <IconButton variant="surface" icon={Share} label={t('share')} isDisabled={isPending} onPress={mutate} />
  );
}
