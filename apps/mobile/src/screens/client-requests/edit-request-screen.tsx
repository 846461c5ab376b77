import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import type { RequestChange } from '@realtor/domain/client-requests/request-changes';
import {
  createRequestFormValues,
  type RequestFormFields,
} from '@realtor/domain/client-requests/request-form';
import { createFieldEdit } from '@realtor/domain/sync/merge-edit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../ui/go-back.ts';
import { EditableRequestScreen } from './editable-request-screen.tsx';
import { RequestForm } from './request-form.tsx';

function createEditChange(request: ClientRequest, fields: RequestFormFields): RequestChange | null {
  const edit = createFieldEdit(request, fields);
  const hasChanges = Object.keys(edit.changes).length > 0;
  return hasChanges ? { kind: 'edit', recordId: request.id, input: { id: request.id, ...edit } } : null;
}

export function EditRequestScreen(): ReactNode {
  const { t } = useTranslation(['clientRequests', 'common']);
  return (
    <EditableRequestScreen title={t('form.editTitle')}>
      {(request) => (
        <RequestForm
          key={request.id}
          requestId={request.id}
          initialValues={createRequestFormValues(request)}
          createChange={(fields) => createEditChange(request, fields)}
          submitLabel={t('common:save')}
          onSaved={goBack}
        />
      )}
    </EditableRequestScreen>
  );
}
