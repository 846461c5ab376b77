import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ParsedInput } from '@realtor/domain/api/endpoint';
import { changePasswordEndpoint } from '@realtor/domain/auth/endpoints';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { Button } from '../../ui/button.tsx';
import { goBack } from '../../ui/go-back.ts';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Text } from '../../ui/text.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { useErrorText } from '../../ui/use-error-text.ts';
import { PasswordField } from './credential-fields.tsx';

export function ChangePasswordForm(): ReactNode {
  const { t } = useTranslation('auth');
  const { translateError } = useErrorText();
  const { api } = useUserScope();
  const { control, handleSubmit, formState } = useForm({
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
  });
  const submit = handleSubmit((input) => changePassword.mutate(input));

  return (
    <ScrollContent
      footer={<Button label={t('change.title')} isBusy={changePassword.isPending} onPress={submit} />}
    >
      <Text color="textSecondary">{t('change.introduction')}</Text>
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('change.currentPassword')}
        autoComplete="current-password"
        error={changePassword.error ? translateError(changePassword.error) : undefined}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('newPassword')}
        hint={t('passwordHint')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => changePassword.isPending || submit()}
      />
    </ScrollContent>
  );
}
