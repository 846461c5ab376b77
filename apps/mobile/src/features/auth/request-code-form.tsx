import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { requestPasswordResetEndpoint } from '@realtor/domain/auth/endpoints';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Text } from '../../ui/text.tsx';
import { useErrorText } from '../../ui/use-error-text.ts';
import { EmailField } from './credential-fields.tsx';
import { useRequestResetCode } from './use-request-reset-code.ts';

interface RequestCodeFormProps {
  initialEmail: string;
  onRequested: (email: string) => void;
}

export function RequestCodeForm({ initialEmail, onRequested }: RequestCodeFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const { translateError } = useErrorText();
  const requestCode = useRequestResetCode();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(requestPasswordResetEndpoint.input),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => onRequested(email) }),
  );

  return (
    <ScrollContent
      footer={<Button label={t('reset.sendCode')} isBusy={requestCode.isPending} onPress={submit} />}
    >
      <Text color="textSecondary">{t('reset.introduction')}</Text>
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => requestCode.isPending || submit()}
        error={requestCode.error ? translateError(requestCode.error) : undefined}
      />
    </ScrollContent>
  );
}
