import { MAX_COMMENT_LENGTH } from '@realtor/domain/comments/comment';
import { useMutation } from '@tanstack/react-query';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../adapters/adapters.ts';
import { BareInput } from './bare-input.tsx';
import { useCommentDraft, useCommentDraftStore } from './comment-draft.tsx';
import { InlineError } from './field.tsx';
import { playSuccessHaptic } from './haptics.ts';
import { IconButton } from './icon-button.tsx';
import { createStyles } from './theme.ts';
import { HEIGHTS, SPACING } from './tokens.ts';
import { useErrorText } from './use-error-text.ts';

const MAX_INPUT_HEIGHT = 132;

interface CommentComposerProps {
  /** The id of the record that is commented on. */
  threadId: string;
  /** `commentId` stays the same when the user sends the same text again after a failure. */
  onSubmit: (text: string, commentId: string) => Promise<unknown>;
}

/** The content of a `BottomBar`. Its text is stored on the phone until `onSubmit` resolves. */
export function CommentComposer({ threadId, onSubmit }: CommentComposerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('comments');
  const { translateError } = useErrorText();
  const { createId } = useAdapters();
  const store = useCommentDraftStore();
  const draft = useCommentDraft(threadId);
  const text = draft.trim();
  const excessLength = text.length - MAX_COMMENT_LENGTH;

  const send = useMutation({
    mutationFn: (comment: { id: string; text: string }) => onSubmit(comment.text, comment.id),
    onSuccess: (_result, comment) => {
      playSuccessHaptic();
      store.removeSentText(threadId, comment.text);
    },
  });
  const failedComment = send.isError && send.variables.text === text ? send.variables : null;

  return (
    <>
      {failedComment && <InlineError text={translateError(send.error)} />}
      {excessLength > 0 && <InlineError text={t('tooLong', { count: excessLength })} />}
      <View style={styles.row}>
        <View style={styles.box}>
          <BareInput
            multiline
            aria-label={t('placeholder')}
            placeholder={t('placeholder')}
            value={draft}
            onChangeText={(nextDraft) => store.setDraft(threadId, nextDraft)}
            style={styles.input}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('send')}
          isDisabled={text === '' || excessLength > 0 || send.isPending}
          onPress={() => send.mutate(failedComment ?? { id: createId(), text })}
        />
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    borderRadius: HEIGHTS.touchTarget / 2,
    backgroundColor: colors.surfaceMuted,
  },
  input: { minHeight: HEIGHTS.touchTarget, maxHeight: MAX_INPUT_HEIGHT, lineHeight: 20 },
}));
