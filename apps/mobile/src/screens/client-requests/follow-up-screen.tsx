import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FollowUpForm } from '../../features/client-requests/follow-up-form.tsx';
import { useReminderPermission } from '../../features/reminders/use-reminder-permission.ts';
import { EditableRequestScreen } from './editable-request-screen.tsx';

export function FollowUpScreen(): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { requestIfAskable } = useReminderPermission();
  return (
    <EditableRequestScreen title={t('followUp.title')}>
      {(request) => <FollowUpForm key={request.id} request={request} onScheduled={requestIfAskable} />}
    </EditableRequestScreen>
  );
}
