import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedbackForm } from '../../features/feedback/feedback-form.tsx';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';

export function FeedbackScreen(): ReactNode {
  const { t } = useTranslation('feedback');
  return (
    <Screen>
      <Header title={t('title')} />
      <FeedbackForm />
    </Screen>
  );
}
