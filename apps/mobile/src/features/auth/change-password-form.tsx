import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ParsedInput } from '@realtor/domain/api/endpoint';
import { changePasswordEndpoint } from '@realtor/domain/auth/endpoints';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/failures.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { goBack } from '../../ui/go-back.ts';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Text } from '../../ui/text.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { PasswordField } from './credential-fields.tsx';

function isWrongPassword(error: unknown): boolean {
  return getErrorCode(error) === 'wrong_password';
}

export function ChangePasswordForm(): ReactNode {
  const { t } = useTranslation('auth');
  const { api } = useUserScope();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: standardSchemaResolver(changePasswordEndpoint.input),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const changePassword = useMutation({
    // A repeat after a lost response would report the old password as wrong.
    mutationFn: (input: ParsedInput<typeof changePasswordEndpoint>) =>
      api.call(changePasswordEndpoint, input, { maxAttemptCount: 1 }),
    onSuccess: () => {
      showSuccessToast(t('change.done'));
      leaveScreen(goBack);
    },
    onError: (error) => {
      if (isWrongPassword(error)) {
        setError('currentPassword', { message: 'wrong_password' }, { shouldFocus: true });
      }
    },
  });
  const submit = handleSubmit((input) => changePassword.mutate(input));
  const { isPending, error } = changePassword;
  const formError = isWrongPassword(error) ? null : error;

  return (
    <ScrollContent
      footer={
        <SubmitButton label={t('change.title')} mutation={{ isPending, error: formError }} onPress={submit} />
      }
    >
      <Text color="textSecondary">{t('change.introduction')}</Text>
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('change.currentPassword')}
        autoComplete="current-password"
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('newPassword')}
        hint={t('passwordHint')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => isPending || submit()}
      />
    </ScrollContent>
  );
}
