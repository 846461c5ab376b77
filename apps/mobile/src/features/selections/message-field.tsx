import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui/text-field.tsx';
import type { DraftId } from './draft-store.ts';
import { useDraft, useDraftStore } from './use-draft.ts';

export function MessageField({ draftId, isDisabled }: { draftId: DraftId; isDisabled: boolean }): ReactNode {
  const { t } = useTranslation('selections');
  const store = useDraftStore();
  return (
    <TextField
      label={t('send.message')}
      placeholder={t('send.messagePlaceholder')}
      multiline
      readOnly={isDisabled}
      value={useDraft(draftId).message}
      onChangeText={(message) => store.setMessage(draftId, message)}
    />
  );
}
