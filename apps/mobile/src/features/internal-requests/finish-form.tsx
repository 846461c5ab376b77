import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { finishInternalRequestEndpoint } from '@realtor/domain/internal-requests/endpoints';
import type { InternalRequest } from '@realtor/domain/internal-requests/internal-request';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFileUpload } from '../../files/use-file-upload.ts';
import { Field } from '../../ui/field.tsx';
import { FormTextField } from '../../ui/form-fields.tsx';
import { goBack } from '../../ui/go-back.ts';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Text } from '../../ui/text.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { Attachment } from './attachment.tsx';
import { useInternalWrite } from './use-internal-write.ts';

export function FinishForm({ request: { id, kind } }: { request: InternalRequest }): ReactNode {
  const { t } = useTranslation('internalRequests');
  const upload = useFileUpload('internal_request', id);
  const finish = useInternalWrite(finishInternalRequestEndpoint);
  const { control, handleSubmit, setValue, clearErrors, formState } = useForm({
    resolver: standardSchemaResolver(finishInternalRequestEndpoint.input),
    defaultValues: { id, note: '', file: null },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty || upload.file !== null);
  const isRedraw = kind === 'plan_redraw';
  const typesHint = isRedraw ? t('errors.plan_not_image') : undefined;

  useEffect(() => {
    setValue('file', upload.sentFile);
    clearErrors();
  }, [upload.file, upload.sentFile, setValue, clearErrors]);

  function showResult(): void {
    showSuccessToast(t('finish.done'));
    leaveScreen(goBack);
  }

  return (
    <ScrollContent
      footer={
        <SubmitButton
          label={t('finish.submit')}
          mutation={finish}
          isDisabled={upload.file !== null && upload.sentFile === null}
          onPress={handleSubmit((input) => finish.mutate(input, { onSuccess: showResult }))}
        />
      }
    >
      <Text color="textSecondary">{t('finish.introduction')}</Text>
      <Field label={t(isRedraw ? 'detail.result' : 'finish.file')} hint={typesHint}>
        <Attachment
          upload={upload}
          label={t(isRedraw ? 'attachment.addPlan' : 'attachment.addFile')}
          acceptsDocuments
          typesHint={typesHint}
        />
      </Field>
      <FormTextField control={control} name="note" multiline label={t('finish.note')} />
    </ScrollContent>
  );
}
