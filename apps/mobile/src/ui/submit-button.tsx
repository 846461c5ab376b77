import type { ComponentProps, ReactNode } from 'react';
import { Button } from './button.tsx';
import { InlineError } from './field.tsx';
import { useErrorText } from './use-error-text.ts';

interface SubmitButtonProps extends Omit<ComponentProps<typeof Button>, 'isBusy'> {
  mutation: { isPending: boolean; error: Error | null };
}

/** A form's button, busy while `mutation` runs, with its failure above. */
export function SubmitButton({ mutation, ...props }: SubmitButtonProps): ReactNode {
  const { translateError } = useErrorText();
  return (
    <>
      {mutation.error && <InlineError text={translateError(mutation.error)} />}
      <Button isBusy={mutation.isPending} {...props} />
    </>
  );
}
