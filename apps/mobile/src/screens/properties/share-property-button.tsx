import { createSelectionEndpoint, markSelectionSharedEndpoint } from '@realtor/domain/selections/endpoints';
import { formatShareText } from '@realtor/domain/selections/selection-formats';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { SELECTIONS_QUERY_KEY } from '../../features/selections/queries.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { showErrorToast } from '../../ui/toast.tsx';
import { useErrorText } from '../../ui/use-error-text.ts';
import { useLanguage } from '../../ui/use-language.ts';

/** Shares the link of a selection that holds only this listing, and leaves every draft as it is. */
export function SharePropertyButton({ propertyId }: { propertyId: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useUserScope();
  const { shareSheet, createId } = useAdapters();
  const { translateError } = useErrorText();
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
    onError: (error) => showErrorToast(translateError(error)),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SELECTIONS_QUERY_KEY }),
  });

  return (
    <IconButton variant="surface" icon={Share} label={t('share')} isDisabled={isPending} onPress={mutate} />
  );
}
