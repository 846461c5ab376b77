import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { emailSchema } from '@realtor/domain/validation/field-schemas';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/failures.ts';
import { Button } from '../../ui/button.tsx';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Sheet } from '../../ui/sheet.tsx';

const formSchema = type({ email: emailSchema });

interface EmailFormProps {
  currentEmail: string | null;
  onSubmit: (email: string) => Promise<void>;
}

interface ClientEmailSheetProps extends EmailFormProps {
  clientName: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ClientEmailSheet({
  clientName,
  isOpen,
  onClose,
  ...formProps
}: ClientEmailSheetProps): ReactNode {
  const { t } = useTranslation('selections');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('email.title')}
      subtitle={t('email.subtitle', { clientName })}
    >
      <EmailForm {...formProps} />
    </Sheet>
  );
}

function EmailForm({ currentEmail, onSubmit }: EmailFormProps): ReactNode {
  const { t } = useTranslation('selections');
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { email: currentEmail ?? '' },
  });
  const submit = handleSubmit(({ email }) =>
    onSubmit(email).catch((error: unknown) => setError('email', { message: getErrorCode(error) })),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        placeholder="name@example.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('email.submit')} isBusy={formState.isSubmitting} onPress={submit} />
    </>
  );
}
