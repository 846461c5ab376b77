import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './use-confirm.ts';

/**
 * Asks before a screen with unsaved edits is left.
 * Returns the function with which to leave without the question: `leaveScreen(goBack)` after a save.
 */
export function useDiscardGuard(
  hasUnsavedEdits: boolean,
  onDiscard?: () => Promise<void>,
): (navigate: () => void) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  const disablePrevention = usePreventRemove(hasUnsavedEdits && exit === null, async ({ repeat }) => {
    const question = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    };
    if (await confirm(question)) {
      await onDiscard?.();
      setExit({ navigate: repeat });
    }
  });

  // Navigation waits for the render that lifts the prevention.
  useEffect(() => exit?.navigate(), [exit]);

  return (navigate) => {
    disablePrevention();
    setExit({ navigate });
  };
}
