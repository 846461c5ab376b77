import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ShowingFields, showingFieldsSchema } from '@realtor/domain/showings/endpoints';
import { getDoorContact, type PropertyChoice } from '@realtor/domain/showings/property-choice';
import { hasStarted } from '@realtor/domain/showings/schedule';
import { hasAgentRights } from '@realtor/domain/staff/staff-member';
import { timestampSchema } from '@realtor/domain/validation/date-schemas';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { RequestField } from '../../features/client-requests/request-field.tsx';
import { useRequest } from '../../features/client-requests/use-requests.ts';
import { readRecentProperty } from '../../features/properties/recent-properties.ts';
import { useReminderPermission } from '../../features/reminders/use-reminder-permission.ts';
import type { LinkedParts } from '../../features/showings/showing-changes.ts';
import { TimeFields } from '../../features/showings/time-fields.tsx';
import { FormTextField, useFormField } from '../../ui/form-fields.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { showErrorToast } from '../../ui/toast.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { PropertyField } from './property-field.tsx';

interface ShowingFormProps {
  /** Null for a new showing. */
  showingId: string | null;
  initialFields: ShowingFields;
  initialProperty: PropertyChoice | null;
  onSave: (fields: ShowingFields, linkedParts: LinkedParts) => Promise<void>;
  /** Leaves the screen. */
  onSaved: () => void;
}

/** The start must be in the future, unless it is the unchanged `savedStartsAt`. */
function createFormSchema(savedStartsAt: string | null) {
  const startSchema = timestampSchema.pipe((startsAt, context) =>
    startsAt !== savedStartsAt && hasStarted({ startsAt }, new Date())
      ? context.error({ message: 'showing_in_past', expected: 'in the future' })
      : startsAt,
  );
  return showingFieldsSchema.merge({ startsAt: startSchema });
}

export function ShowingForm({
  showingId,
  initialFields,
  initialProperty,
  onSave,
  onSaved,
}: ShowingFormProps): ReactNode {
  const { t } = useTranslation(['showings', 'common']);

  const { database, user } = useUserScope();
  const { requestIfAskable } = useReminderPermission();
  const [schema] = useState(() => createFormSchema(showingId === null ? null : initialFields.startsAt));
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: initialFields,
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const requestId = useFormField(control, 'requestId');
  const { request } = useRequest(requestId.value);
  const [choice, setChoice] = useState(initialProperty);

  function chooseProperty(nextChoice: PropertyChoice | null): void {
    setValue('propertyId', nextChoice?.id ?? null, { shouldDirty: true });
    if (nextChoice) {
      setValue('address', nextChoice.address, { shouldDirty: true, shouldValidate: true });
    } else if (getValues('address') === choice?.address) {
      setValue('address', '', { shouldDirty: true });
    }
    setChoice(nextChoice);
  }

  async function readLinkedParts(): Promise<LinkedParts> {
    const detail = choice && (await readRecentProperty(database, choice.id));
    return {
      client: request && {
        name: request.clientName,
        phone: request.clientPhone,
        requestNumber: request.number,
      },
      property: choice?.property ?? null,
      doorContact: detail ? getDoorContact(detail) : (choice?.doorContact ?? null),
    };
  }

  const save = useMutation({
    mutationFn: async (fields: ShowingFields) => onSave(fields, await readLinkedParts()),
    onSuccess: (_result, { reminderMin }) => {
      if (reminderMin !== null) {
        requestIfAskable();
      }
      leaveScreen(onSaved);
    },
  });

  const submit = handleSubmit(
    (fields) => save.mutate(fields),
    // An invalid text field scrolls into view by taking the focus; the time field cannot.
    ({ startsAt, address }) => startsAt && !address && showErrorToast(t('errors.showing_in_past')),
  );
  const submitLabel = showingId === null ? t('form.submit') : t('common:save');
  return (
    <ScrollContent
      footer={
        <SubmitButton label={submitLabel} mutation={save} isDisabled={save.isSuccess} onPress={submit} />
      }
    >
      {hasAgentRights(user) && (
        <RequestField
          isOptional
          label={t('form.client')}
          value={requestId.value}
          onChange={requestId.onChange}
        />
      )}
      <PropertyField value={choice} onChange={chooseProperty} requestId={requestId.value} />
      <FormTextField
        control={control}
        name="address"
        label={t('form.address')}
        hint={choice ? undefined : t('form.addressHint')}
        autoComplete="off"
      />
      <TimeFields control={control} showingId={showingId} />
      <FormTextField
        control={control}
        name="notes"
        multiline
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
      />
    </ScrollContent>
  );
}
