import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type Decision, decisionSchema } from '@realtor/domain/mortgages/endpoints';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/field.tsx';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { useErrorText } from '../../ui/use-error-text.ts';
import { useDecideApplication } from './application-mutations.ts';

interface DecisionSheetProps {
  applicationId: string;
  status: Decision['status'];
  isOpen: boolean;
  onClose: () => void;
}

/** The form lives outside the sheet's content, so the note survives an accidental swipe down. */
export function DecisionSheet({ applicationId, status, isOpen, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation('mortgages');
  const { translateError } = useErrorText();
  const decide = useDecideApplication(applicationId);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(decisionSchema),
    defaultValues: { status, note: '' },
  });
  const submit = handleSubmit((decision) =>
    decide.mutate(decision, {
      onSuccess: () => {
        showSuccessToast(t(`decision.${status}.done`));
        onClose();
      },
    }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`decision.${status}.title`)}
      subtitle={t('decision.subtitle')}
    >
      <FormTextField control={control} name="note" multiline label={t(`decision.${status}.note`)} />
      {decide.error && <InlineError text={translateError(decide.error)} />}
      <Button
        variant={status === 'approved' ? 'primary' : 'danger'}
        label={t(`decision.${status}.action`)}
        isBusy={decide.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
