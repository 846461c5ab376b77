import { showErrorToast } from './toast.tsx';
import { useErrorText } from './use-error-text.ts';

/** Returns a function that shows a thrown error as a toast, for an action that has no form to show it in. */
export function useErrorToast(): (error: unknown) => void {
  const { translateError } = useErrorText();
  return (error) => showErrorToast(translateError(error));
}
