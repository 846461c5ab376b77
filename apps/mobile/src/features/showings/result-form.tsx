import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { showingResultSchema } from '@realtor/domain/showings/endpoints';
import { type Showing, SHOWING_OUTCOMES } from '@realtor/domain/showings/showing';
import { SHOWING_OUTCOME_LABELS } from '@realtor/domain/showings/showing-labels';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../ui/card.tsx';
import { FormTextField, useFormField } from '../../ui/form-fields.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { OUTCOME_APPEARANCES } from './showing-status-badge.tsx';
import { useShowingChange } from './use-showing-change.ts';

export function ResultForm({ showing, onSaved }: { showing: Showing; onSaved: () => void }): ReactNode {
  const { t } = useTranslation('showings');
  const language = useLanguage();
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(showingResultSchema),
    defaultValues: { resultNote: '' },
  });
  const outcome = useFormField(control, 'outcome');
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const save = useShowingChange();
  const submit = handleSubmit((result) =>
    save.mutate(
      { kind: 'result', recordId: showing.id, input: { ...result, id: showing.id } },
      { onSuccess: () => leaveScreen(onSaved) },
    ),
  );

  return (
    <ScrollContent
      footer={
        <SubmitButton
          label={t('result.submit')}
          mutation={save}
          isDisabled={!outcome.value}
          onPress={submit}
        />
      }
    >
      <Text role="heading" variant="title">
        {t('result.title')}
      </Text>
      <Text color="textSecondary" style={styles.subtitle}>
        {[showing.address, showing.client?.name].filter(Boolean).join(' · ')}
      </Text>
      <RowGroup>
        {SHOWING_OUTCOMES.map((option) => (
          <OptionRow
            key={option}
            label={SHOWING_OUTCOME_LABELS[language][option]}
            leading={<IconTile {...OUTCOME_APPEARANCES[option]} />}
            isSelected={option === outcome.value}
            onPress={() => outcome.onChange(option)}
          />
        ))}
      </RowGroup>
      <FormTextField
        control={control}
        name="resultNote"
        multiline
        label={t('result.comment')}
        placeholder={t('result.commentPlaceholder')}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ subtitle: { marginTop: -SPACING.sm } });
