import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryProvider } from '../../api/query-provider.tsx';
import { ConfirmCodeForm } from '../../features/auth/confirm-code-form.tsx';
import { RequestCodeForm } from '../../features/auth/request-code-form.tsx';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';

export function ResetPasswordScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [recipient, setRecipient] = useState<string | null>(null);
  return (
    <Screen>
      <Header title={t('reset.title')} />
      <QueryProvider>
        {recipient === null ? (
          <RequestCodeForm initialEmail={email} onRequested={setRecipient} />
        ) : (
          <ConfirmCodeForm email={recipient} />
        )}
      </QueryProvider>
    </Screen>
  );
}
