import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { REQUEST_TYPES } from '@realtor/domain/client-requests/client-request';
import type { RequestChange } from '@realtor/domain/client-requests/request-changes';
import {
  removeHiddenValues,
  type RequestFormFields,
  requestFormSchema,
  type RequestFormValues,
} from '@realtor/domain/client-requests/request-form';
import { REQUEST_TYPE_LABELS } from '@realtor/domain/client-requests/request-labels';
import { normalizePhone } from '@realtor/domain/formats/phone';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KnownClientWarning } from '../../features/client-requests/known-client-warning.tsx';
import { useRequestChange } from '../../features/client-requests/use-request-change.ts';
import { Field } from '../../ui/field.tsx';
import { FormTextField, useFormField } from '../../ui/form-fields.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { RequestPropertyFields } from './request-property-fields.tsx';

interface RequestFormProps {
  requestId: string;
  initialValues: RequestFormValues;
  submitLabel: string;
  /** Returns null when there is nothing to save. */
  createChange: (fields: RequestFormFields) => RequestChange | null;
  /** Leaves the screen. */
  onSaved: () => void;
}

export function RequestForm({
  requestId,
  initialValues,
  submitLabel,
  createChange,
  onSaved,
}: RequestFormProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const language = useLanguage();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(requestFormSchema),
    defaultValues: initialValues,
  });
  const typeField = useFormField(control, 'type');
  const phone = normalizePhone(useWatch({ control, name: 'clientPhone' }));
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const save = useRequestChange(() => {
    playSuccessHaptic();
    leaveScreen(onSaved);
  });

  const submit = handleSubmit((fields) => {
    const change = createChange(removeHiddenValues(fields));
    if (change) {
      save.mutate(change);
    } else {
      leaveScreen(onSaved);
    }
  });

  return (
    <ScrollContent
      footer={
        <SubmitButton label={submitLabel} mutation={save} isDisabled={save.isSuccess} onPress={submit} />
      }
    >
      <Field label={t('form.type')}>
        <SegmentedControl
          options={REQUEST_TYPES.map((type) => ({ value: type, label: REQUEST_TYPE_LABELS[language][type] }))}
          value={typeField.value}
          onChange={typeField.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="clientName"
        label={t('form.clientName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="clientPhone"
        label={t('form.clientPhone')}
        placeholder="+7"
        keyboardType="phone-pad"
      />
      {phone !== null && phone !== normalizePhone(initialValues.clientPhone) && (
        <KnownClientWarning phone={phone} requestId={requestId} />
      )}
      <FormTextField
        control={control}
        name="clientEmail"
        label={t('form.clientEmail')}
        placeholder={t('form.optional')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RequestPropertyFields control={control} />
      <FormTextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('form.notesPlaceholder')}
        multiline
      />
    </ScrollContent>
  );
}
