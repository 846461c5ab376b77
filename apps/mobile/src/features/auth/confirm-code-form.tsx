import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ParsedInput } from '@realtor/domain/api/endpoint';
import { confirmPasswordResetEndpoint } from '@realtor/domain/auth/endpoints';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { FormTextField } from '../../ui/form-fields.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Text } from '../../ui/text.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { useErrorText } from '../../ui/use-error-text.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { PasswordField } from './credential-fields.tsx';
import { useSession } from './session-context.ts';
import { useRequestResetCode } from './use-request-reset-code.ts';

export function ConfirmCodeForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation('auth');
  const showError = useErrorToast();
  const { translateError } = useErrorText();
  const session = useSession();
  const requestCode = useRequestResetCode();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(confirmPasswordResetEndpoint.input),
    defaultValues: { email, code: '', password: '' },
  });
  const confirmCode = useMutation({
    mutationFn: async (input: ParsedInput<typeof confirmPasswordResetEndpoint>) =>
      session.start(await session.transport.send(confirmPasswordResetEndpoint, input)),
  });
  const submit = handleSubmit((input) => confirmCode.mutate(input));

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: () => showSuccessToast(t('reset.resent')),
      onError: showError,
    });
  }

  return (
    <ScrollContent
      footer={<Button label={t('reset.submit')} isBusy={confirmCode.isPending} onPress={submit} />}
    >
      <Text color="textSecondary">{t('reset.codeSent', { email })}</Text>
      <FormTextField
        control={control}
        name="code"
        label={t('reset.code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        error={confirmCode.error ? translateError(confirmCode.error) : undefined}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('newPassword')}
        hint={t('passwordHint')}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => confirmCode.isPending || submit()}
      />
      <Button
        variant="plain"
        isCompact
        label={t('reset.resend')}
        isBusy={requestCode.isPending}
        onPress={resendCode}
      />
    </ScrollContent>
  );
}
