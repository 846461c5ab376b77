import type { Comment } from '@realtor/domain/comments/comment';
import { formatDayAndTime } from '@realtor/domain/formats/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './avatar.tsx';
import { Text } from './text.tsx';
import { ROW_LEADING_SIZE, SPACING } from './tokens.ts';
import { useLanguage } from './use-language.ts';
import { useNow } from './use-now.ts';

interface CommentRowProps {
  comment: Comment;
  isOwn: boolean;
  /** Replaces the time, for a comment that the server has not accepted. */
  mark?: ReactNode;
}

export function CommentRow({
  comment: { author, text, createdAt },
  isOwn,
  mark,
}: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  return (
    <View style={styles.row}>
      <Avatar fullName={author.fullName} avatarUrl={author.avatarUrl} size={ROW_LEADING_SIZE} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="bodyStrong">{isOwn ? t('you') : author.fullName}</Text>
          {mark ?? (
            <Text variant="caption" color="textSecondary">
              {formatDayAndTime(createdAt, now, language)}
            </Text>
          )}
        </View>
        <Text selectable>{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  body: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
