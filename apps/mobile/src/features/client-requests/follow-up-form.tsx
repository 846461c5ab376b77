import type { RequestHeader } from '@realtor/domain/client-requests/client-request';
import {
  createFollowUpChange,
  FOLLOW_UP_DAY_OFFSETS,
  suggestFollowUpTime,
} from '@realtor/domain/client-requests/follow-ups';
import { MAX_FOLLOW_UP_LENGTH } from '@realtor/domain/client-requests/request-fields';
import { getDayOffset } from '@realtor/domain/formats/dates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip, ChipRow } from '../../ui/chip.tsx';
import { DateTimeField } from '../../ui/date-time-field.tsx';
import { Field } from '../../ui/field.tsx';
import { goBack } from '../../ui/go-back.ts';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { useNow } from '../../ui/use-now.ts';
import { useRequestChange } from './use-request-change.ts';

interface FollowUpFormProps {
  request: RequestHeader;
  /** Runs after a follow-up has been saved, and not after one has been removed. */
  onScheduled: () => void;
}

export function FollowUpForm({ request, onScheduled }: FollowUpFormProps): ReactNode {
  const { t } = useTranslation(['clientRequests', 'common']);
  const now = useNow();
  const [initialTime] = useState(() =>
    request.followUpAt ? new Date(request.followUpAt) : suggestFollowUpTime(1, now),
  );
  const [dueAt, setDueAt] = useState(initialTime);
  const [text, setText] = useState(request.followUpText);
  const isTimeChanged = dueAt.getTime() !== initialTime.getTime();
  const isInPast = isTimeChanged && dueAt <= now;
  const leaveScreen = useDiscardGuard(isTimeChanged || text !== request.followUpText);

  const save = useRequestChange(() => {
    showSuccessToast(t('followUp.saved'));
    onScheduled();
    leaveScreen(goBack);
  });
  const remove = useRequestChange(() => leaveScreen(goBack));
  const submit = (): void => save.mutate(createFollowUpChange(request, { dueAt, text }));

  return (
    <ScrollContent
      footer={
        <SubmitButton
          label={t('common:save')}
          mutation={save}
          isDisabled={isInPast || save.isSuccess}
          onPress={submit}
        />
      }
    >
      <TextField
        label={t('followUp.text')}
        placeholder={t('followUp.textPlaceholder')}
        value={text}
        maxLength={MAX_FOLLOW_UP_LENGTH}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={() => Keyboard.dismiss()}
      />
      <Field label={t('followUp.when')}>
        <ChipRow label={t('followUp.when')}>
          {FOLLOW_UP_DAY_OFFSETS.map((dayOffset) => (
            <Chip
              key={dayOffset}
              role="radio"
              isStretched
              label={t(`followUp.presets.days${dayOffset}`)}
              isSelected={getDayOffset(dueAt.toISOString(), now) === dayOffset}
              onPress={() => setDueAt(suggestFollowUpTime(dayOffset, now))}
            />
          ))}
        </ChipRow>
      </Field>
      <DateTimeField mode="date" label={t('followUp.date')} value={dueAt} onChange={setDueAt} />
      <DateTimeField
        mode="time"
        label={t('followUp.time')}
        value={dueAt}
        hint={t('followUp.hint')}
        error={isInPast ? t('followUp.inPast') : undefined}
        onChange={setDueAt}
      />
      {request.followUpAt !== null && (
        <SubmitButton
          variant="danger"
          label={t('followUp.remove')}
          mutation={remove}
          onPress={() => remove.mutate(createFollowUpChange(request, null))}
        />
      )}
    </ScrollContent>
  );
}
