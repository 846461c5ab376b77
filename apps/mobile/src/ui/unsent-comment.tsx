import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from './bottom-bar.tsx';
import { Button } from './button.tsx';
import { useCommentDraft, useCommentDraftStore } from './comment-draft.tsx';
import { CopyableText } from './copyable-text.tsx';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';
import { useDiscardGuard } from './use-discard-guard.ts';

const VISIBLE_LINE_COUNT = 4;

interface UnsentCommentProps {
  threadId: string;
  /** True when the user cannot open the thread again, so that leaving the screen discards the draft. */
  isThreadRemoved?: boolean;
}

/** Replaces a `CommentComposer` that can no longer send, for as long as its draft has text. */
export function UnsentComment({ threadId, isThreadRemoved = false }: UnsentCommentProps): ReactNode {
  const { t } = useTranslation(['comments', 'common']);
  const store = useCommentDraftStore();
  const draft = useCommentDraft(threadId);
  const hasText = draft.trim() !== '';
  const deleteDraft = (): void => store.setDraft(threadId, '');
  useDiscardGuard(isThreadRemoved && hasText, async () => deleteDraft());
  if (!hasText) {
    return null;
  }
  return (
    <BottomBar>
      <View style={styles.heading}>
        <Text role="alert" variant="bodyStrong" style={styles.title}>
          {t('unsent')}
        </Text>
        <Button variant="danger" isCompact label={t('common:delete')} onPress={deleteDraft} />
      </View>
      <CopyableText text={draft} numberOfLines={VISIBLE_LINE_COUNT} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
