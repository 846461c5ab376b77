import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Attachment } from '../../features/internal-requests/attachment.tsx';
import { PlanChoice } from '../../features/internal-requests/plan-choice.tsx';
import { useProperty } from '../../features/properties/use-property.ts';
import type { PickedFile } from '../../files/picked-file.ts';
import type { FileUploadState } from '../../files/use-file-upload.ts';
import { Field } from '../../ui/field.tsx';

interface SourceFieldProps {
  propertyId: string;
  /** The media id of the chosen plan. */
  value: string | null;
  onChange: (mediaId: string | null) => void;
  upload: FileUploadState;
  error?: string;
}

/** The image that a redraw starts from. Choosing a plan drops the new photo, and the other way round. */
export function SourceField({ propertyId, value, onChange, upload, error }: SourceFieldProps): ReactNode {
  const { t } = useTranslation('internalRequests');
  const plans = useProperty(propertyId).data?.gallery.filter(({ kind }) => kind === 'plan') ?? [];

  function pickPlan(mediaId: string): void {
    upload.clearUpload();
    onChange(mediaId);
  }

  function startUpload(file: PickedFile): void {
    onChange(null);
    upload.startUpload(file);
  }

  return (
    <Field label={t('form.source')} error={upload.file === null ? error : undefined}>
      {plans.length > 0 && <PlanChoice plans={plans} value={value} onChange={pickPlan} />}
      <Attachment upload={{ ...upload, startUpload }} label={t('attachment.addPhoto')} />
    </Field>
  );
}
