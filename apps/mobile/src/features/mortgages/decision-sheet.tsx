import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type Decision, decisionSchema } from '@realtor/domain/mortgages/endpoints';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../ui/form-fields.tsx';
import { goBack } from '../../ui/go-back.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { useDecideApplication } from './application-mutations.ts';

interface DecisionSheetProps {
  applicationId: string;
  status: Decision['status'];
  isOpen: boolean;
  onClose: () => void;
}

/**
 * Leaves the application's screen after a decision.
 * The form lives outside the sheet's content, so the note survives an accidental swipe down.
 */
export function DecisionSheet({ applicationId, status, isOpen, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation('mortgages');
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

  function finishClosing(): void {
    onClose();
    if (decide.isSuccess) {
      goBack();
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={finishClosing}
      title={t(`decision.${status}.title`)}
      subtitle={t('decision.subtitle')}
    >
      <FormTextField control={control} name="note" multiline label={t(`decision.${status}.note`)} />
      <SubmitButton
        variant={status === 'approved' ? 'primary' : 'danger'}
        label={t(`decision.${status}.action`)}
        mutation={decide}
        onPress={submit}
      />
    </Sheet>
  );
}
