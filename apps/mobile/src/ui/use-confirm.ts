import { useTranslation } from 'react-i18next';
import { useAdapters } from '../adapters/adapters.ts';
import type { Confirmation } from '../adapters/dialogs.ts';

type Question = Pick<Confirmation, 'title' | 'message' | 'confirmLabel'> & Partial<Confirmation>;

/** Returns a function that asks a question in the system dialog. The action is destructive unless stated. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const { dialogs } = useAdapters();
  const { t } = useTranslation();
  return (question) => dialogs.confirm({ cancelLabel: t('cancel'), isDestructive: true, ...question });
}
