import { BLANK_REQUEST_FORM } from '@realtor/domain/client-requests/request-form';
import { hasAgentRights } from '@realtor/domain/staff/staff-member';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { NotFoundState } from '../../ui/error-state.tsx';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { RequestForm } from './request-form.tsx';

export function NewRequestScreen(): ReactNode {
  const { t } = useTranslation('clientRequests');
  const { user } = useUserScope();
  const { createId } = useAdapters();
  const [id] = useState(createId);
  return (
    <Screen>
      <Header title={t('form.newTitle')} />
      {hasAgentRights(user) ? (
        <RequestForm
          requestId={id}
          initialValues={BLANK_REQUEST_FORM}
          submitLabel={t('form.create')}
          createChange={(fields) => ({ kind: 'create', recordId: id, input: { id, ...fields } })}
          onSaved={() => router.replace(`/requests/${id}`)}
        />
      ) : (
        <NotFoundState message={t('form.agentsOnly')} />
      )}
    </Screen>
  );
}
