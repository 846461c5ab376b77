import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { createInternalRequestEndpoint } from '@realtor/domain/internal-requests/endpoints';
import {
  DEFAULT_ROLE_BY_KIND,
  INTERNAL_REQUEST_KINDS,
  type InternalRequestKind,
} from '@realtor/domain/internal-requests/internal-request';
import { hasAgentRights, type OfficeRole } from '@realtor/domain/staff/staff-member';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { RequestField } from '../../features/client-requests/request-field.tsx';
import { useInternalWrite } from '../../features/internal-requests/use-internal-write.ts';
import { useFileUpload } from '../../files/use-file-upload.ts';
import { ChipField } from '../../ui/chip-field.tsx';
import { FormTextField, useFormField } from '../../ui/form-fields.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { PropertyField } from './property-field.tsx';
import { SourceField } from './source-field.tsx';

const ROLES: OfficeRole[] = ['lawyer', 'manager', 'broker', 'drafter'];

/** Office staff have no listings, so they cannot request a redraw. */
const OFFICE_KINDS: InternalRequestKind[] = ['legal_check', 'other'];

interface InternalRequestFormProps {
  initialKind: InternalRequestKind;
  propertyId: string | null;
  requestId: string | null;
}

export function InternalRequestForm({
  initialKind,
  propertyId,
  requestId,
}: InternalRequestFormProps): ReactNode {
  const { t } = useTranslation('internalRequests');

  const isAgent = hasAgentRights(useUserScope().user);
  const { createId } = useAdapters();
  const [id] = useState(createId);
  const upload = useFileUpload('internal_request', id);
  const creation = useInternalWrite(createInternalRequestEndpoint);

  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: standardSchemaResolver(createInternalRequestEndpoint.input),
    defaultValues: {
      id,
      kind: initialKind,
      assigneeRole: DEFAULT_ROLE_BY_KIND[initialKind],
      text: '',
      propertyId,
      requestId,
      sourceMediaId: null,
      sourceUploadId: null,
    },
  });
  const kind = useFormField(control, 'kind');
  const role = useFormField(control, 'assigneeRole');
  const property = useFormField(control, 'propertyId');
  const request = useFormField(control, 'requestId');
  const sourcePlan = useFormField(control, 'sourceMediaId');
  const leaveScreen = useDiscardGuard(formState.isDirty || upload.file !== null);
  const isRedraw = kind.value === 'plan_redraw';
  const revealsClient = Boolean(request.value) && role.value !== 'drafter';

  useEffect(() => setValue('sourceUploadId', upload.sentFile?.uploadId ?? null), [upload.sentFile, setValue]);

  function clearSource(): void {
    sourcePlan.onChange(null);
    upload.clearUpload();
  }

  function changeKind(nextKind: InternalRequestKind): void {
    kind.onChange(nextKind);
    role.onChange(DEFAULT_ROLE_BY_KIND[nextKind]);
    if (nextKind === 'plan_redraw') {
      request.onChange(null);
    } else {
      clearSource();
    }
  }

  function changeProperty(nextPropertyId: string | null): void {
    property.onChange(nextPropertyId);
    clearSource();
  }

  function openRequest(): void {
    playSuccessHaptic();
    leaveScreen(() => router.replace(`/internal-requests/${id}`));
  }

  return (
    <ScrollContent
      footer={
        <SubmitButton
          label={t('form.submit')}
          mutation={creation}
          isDisabled={upload.file !== null && upload.sentFile === null}
          onPress={handleSubmit((input) => creation.mutate(input, { onSuccess: openRequest }))}
        />
      }
    >
      <ChipField
        label={t('form.kind')}
        options={isAgent ? INTERNAL_REQUEST_KINDS : OFFICE_KINDS}
        getOptionLabel={(option) => t(`kinds.${option}`)}
        value={kind.value}
        onChange={changeKind}
      />
      {!isRedraw && (
        <ChipField
          label={t('form.role')}
          options={ROLES}
          getOptionLabel={(option) => t(`roles.${option}`)}
          value={role.value}
          onChange={role.onChange}
        />
      )}
      <PropertyField
        isOwnOnly={isRedraw}
        value={property.value ?? null}
        error={property.error}
        onChange={changeProperty}
      />
      {isRedraw && property.value ? (
        <SourceField
          propertyId={property.value}
          upload={upload}
          value={sourcePlan.value ?? null}
          error={sourcePlan.error}
          onChange={sourcePlan.onChange}
        />
      ) : null}
      {isAgent && !isRedraw && (
        <RequestField
          isOptional
          label={t('form.client')}
          hint={revealsClient ? t('form.clientHint') : undefined}
          value={request.value ?? null}
          onChange={request.onChange}
        />
      )}
      <FormTextField control={control} name="text" multiline label={t(`form.text.${kind.value}`)} />
    </ScrollContent>
  );
}
