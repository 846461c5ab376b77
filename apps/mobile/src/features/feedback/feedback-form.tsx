import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { sendFeedbackEndpoint } from '@realtor/domain/feedback/endpoints';
import {
  FEEDBACK_CATEGORIES,
  type FeedbackCategory,
  feedbackFormSchema,
} from '@realtor/domain/feedback/feedback';
import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { LucideIcon } from 'lucide-react-native';
import Bug from 'lucide-react-native/icons/bug';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useIdempotentCall } from '../../api/use-idempotent-call.ts';
import { RowGroup } from '../../ui/card.tsx';
import { Field } from '../../ui/field.tsx';
import { FormTextField, useFormField } from '../../ui/form-fields.tsx';
import { goBack } from '../../ui/go-back.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Text } from '../../ui/text.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';

type FeedbackValues = typeof feedbackFormSchema.infer;

const DEFAULT_VALUES: FeedbackValues = { category: 'problem', text: '' };
const CATEGORY_ICONS: Record<FeedbackCategory, LucideIcon> = {
  problem: Bug,
  idea: Lightbulb,
  other: MessageSquare,
};

export function FeedbackForm(): ReactNode {
  const { t } = useTranslation('feedback');
  const sendFeedback = useIdempotentCall(sendFeedbackEndpoint);
  const appVersion = `${Constants.expoConfig?.version} (${Platform.OS})`;
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(feedbackFormSchema),
    defaultValues: DEFAULT_VALUES,
  });
  const category = useFormField(control, 'category');
  const leaveScreen = useDiscardGuard(formState.dirtyFields.text === true);

  const send = useMutation({
    mutationFn: (values: FeedbackValues) => sendFeedback({ ...values, appVersion }),
    onSuccess: () => {
      showSuccessToast(t('sent'));
      leaveScreen(goBack);
    },
  });
  const submit = handleSubmit((values) => send.mutate(values));

  return (
    <ScrollContent footer={<SubmitButton mutation={send} label={t('send')} onPress={submit} />}>
      <Text color="textSecondary">{t('introduction')}</Text>
      <Field label={t('category')}>
        <RowGroup>
          {FEEDBACK_CATEGORIES.map((option) => (
            <OptionRow
              key={option}
              leading={<IconTile icon={CATEGORY_ICONS[option]} />}
              label={t(`categories.${option}`)}
              isSelected={option === category.value}
              onPress={() => category.onChange(option)}
            />
          ))}
        </RowGroup>
      </Field>
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t('text')}
        placeholder={t(`placeholders.${category.value}`)}
        hint={t('attachment', { appVersion })}
      />
    </ScrollContent>
  );
}
