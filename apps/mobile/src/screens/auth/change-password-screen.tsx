import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangePasswordForm } from '../../features/auth/change-password-form.tsx';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <Screen>
      <Header title={t('change.title')} />
      <ChangePasswordForm />
    </Screen>
  );
}
