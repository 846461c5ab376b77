import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/field.tsx';
import { useErrorText } from '../../ui/use-error-text.ts';

interface SubmitButtonProps {
  label?: string;
  variant?: 'primary' | 'danger';
  isDisabled?: boolean;
  mutation: { error: unknown; isPending: boolean; isSuccess: boolean };
  onPress: () => void;
}

/** A form's button, below the reason for a failed attempt. It stays busy while the form closes. */
export function SubmitButton({ label, mutation, ...props }: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const { translateError } = useErrorText();
  return (
    <>
      {mutation.error ? <InlineError text={translateError(mutation.error)} /> : null}
      <Button {...props} label={label ?? t('save')} isBusy={mutation.isPending || mutation.isSuccess} />
    </>
  );
}
