import { REFUSE_REASONS, type RefuseReason } from '@realtor/domain/client-requests/client-request';
import { MAX_REFUSE_NOTE_LENGTH } from '@realtor/domain/client-requests/request-fields';
import { REFUSE_REASON_LABELS } from '@realtor/domain/client-requests/request-labels';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { RowGroup } from '../../ui/card.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { OptionRow } from '../../ui/option-row.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useLanguage } from '../../ui/use-language.ts';
import { SheetScroll } from './sheet-scroll.tsx';
import { useRequestChange } from './use-request-change.ts';

export function RefuseForm({ requestId, onDone }: { requestId: string; onDone: () => void }): ReactNode {
  const { t } = useTranslation(['clientRequests', 'common']);
  const language = useLanguage();
  const [reason, setReason] = useState<RefuseReason | null>(null);
  const [note, setNote] = useState('');
  const [isTypingNote, setIsTypingNote] = useState(false);
  // With the keyboard open, the sheet has no room for both the other reasons and the note.
  const visibleReasons = REFUSE_REASONS.filter((option) => !isTypingNote || option === reason);
  const refuse = useRequestChange(() => {
    onDone();
    playSuccessHaptic();
  });

  function submit(pickedReason: RefuseReason): void {
    const input = { id: requestId, reason: pickedReason, note: pickedReason === 'other' ? note.trim() : '' };
    refuse.mutate({ kind: 'refuse', recordId: requestId, input });
  }

  return (
    <>
      <SheetScroll>
        <RowGroup>
          {visibleReasons.map((option) => (
            <OptionRow
              key={option}
              label={REFUSE_REASON_LABELS[language][option]}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </RowGroup>
        {reason === 'other' && (
          <TextField
            label={t('refuse.note')}
            value={note}
            maxLength={MAX_REFUSE_NOTE_LENGTH}
            returnKeyType="done"
            onChangeText={setNote}
            onFocus={() => setIsTypingNote(true)}
            onBlur={() => setIsTypingNote(false)}
            onSubmitEditing={() => Keyboard.dismiss()}
          />
        )}
      </SheetScroll>
      <SubmitButton
        label={t('common:save')}
        mutation={refuse}
        isDisabled={reason === null || refuse.isSuccess}
        onPress={() => reason && submit(reason)}
      />
    </>
  );
}
