import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ParsedInput } from '@realtor/domain/api/endpoint';
import { signInEndpoint } from '@realtor/domain/auth/endpoints';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isTransientFailure } from '../../api/failures.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { useErrorText } from '../../ui/use-error-text.ts';
import { EmailField, PasswordField } from './credential-fields.tsx';
import { useSession } from './session-context.ts';

export const SignInForm = observer(function SignInForm(): ReactNode {
  const { t } = useTranslation('auth');
  const { translateError } = useErrorText();
  const session = useSession();
  const { control, handleSubmit, getValues } = useForm({
    resolver: standardSchemaResolver(signInEndpoint.input),
    defaultValues: { email: session.expiredUser?.email ?? '', password: '' },
  });
  const signIn = useMutation({
    mutationFn: async (credentials: ParsedInput<typeof signInEndpoint>) =>
      session.start(await session.transport.send(signInEndpoint, credentials)),
  });
  const submit = handleSubmit((credentials) => signIn.mutate(credentials));
  const isUnreachable = isTransientFailure(signIn.error);

  return (
    <>
      <EmailField control={control} name="email" />
      <PasswordField
        control={control}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => signIn.isPending || submit()}
        error={signIn.error && !isUnreachable ? translateError(signIn.error) : undefined}
      />
      {isUnreachable && <Banner icon={CloudOff} text={t('unreachable')} />}
      <Button label={t('signIn')} isBusy={signIn.isPending} onPress={submit} />
      {isUnreachable && session.expiredUser && (
        <Button variant="secondary" label={t('openReadOnly')} onPress={() => session.openReadOnly()} />
      )}
      <Button
        variant="plain"
        isCompact
        label={t('forgotPassword')}
        onPress={() => router.push({ pathname: '/reset-password', params: { email: getValues('email') } })}
      />
    </>
  );
});
