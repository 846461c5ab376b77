import type { ShowingFields } from '@realtor/domain/showings/endpoints';
import { createChoiceFromShowing } from '@realtor/domain/showings/property-choice';
import type { Showing } from '@realtor/domain/showings/showing';
import { createFieldEdit } from '@realtor/domain/sync/merge-edit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createEdit, type LinkedParts } from '../../features/showings/showing-changes.ts';
import { showingsCollection } from '../../features/showings/showings-collection.ts';
import { useOffline } from '../../offline/hooks.ts';
import { goBack } from '../../ui/go-back.ts';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { Header } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ShowingContent } from './showing-content.tsx';
import { ShowingForm } from './showing-form.tsx';
import { WrongStatusState } from './wrong-status-state.tsx';

export function EditShowingScreen(): ReactNode {
  const { t } = useTranslation('showings');
  return (
    <Screen>
      <Header title={t('form.editTitle')} />
      <ShowingContent isSnapshot>
        {(showing) =>
          showing.status === 'scheduled' ? (
            <EditForm showing={showing} />
          ) : (
            <WrongStatusState code="showing_completed" />
          )
        }
      </ShowingContent>
    </Screen>
  );
}

function EditForm({ showing }: { showing: Showing }): ReactNode {
  const offline = useOffline();
  const { id, requestId, propertyId, startsAt, address, reminderMin, notes } = showing;
  const initialFields = { requestId, propertyId, startsAt, address, reminderMin, notes };

  async function saveEdit(fields: ShowingFields, linkedParts: LinkedParts): Promise<void> {
    const edit = createFieldEdit(initialFields, fields);
    if (Object.keys(edit.changes).length > 0) {
      await offline.enqueue(showingsCollection, createEdit(id, edit, linkedParts));
    }
    playSuccessHaptic();
  }

  return (
    <ShowingForm
      showingId={id}
      initialFields={initialFields}
      initialProperty={createChoiceFromShowing(showing)}
      onSave={saveEdit}
      onSaved={goBack}
    />
  );
}
