import { MAX_SELECTION_MESSAGE_LENGTH, MAX_SELECTION_SIZE } from '@realtor/domain/selections/selection';
import { useTranslation } from 'react-i18next';
import type { DraftId } from './draft-store.ts';
import { useDraft } from './use-draft.ts';

/** Returns the translated limit that keeps a draft from being sent, or null. */
export function useDraftLimitError(draftId: DraftId): string | null {
  const { t } = useTranslation('selections');
  const { properties, message } = useDraft(draftId);
  if (properties.length > MAX_SELECTION_SIZE) {
    return t('send.tooManyListings', {
      max: MAX_SELECTION_SIZE,
      excess: properties.length - MAX_SELECTION_SIZE,
    });
  }
  const excess = message.trim().length - MAX_SELECTION_MESSAGE_LENGTH;
  return excess > 0 ? t('send.messageTooLong', { count: excess }) : null;
}
