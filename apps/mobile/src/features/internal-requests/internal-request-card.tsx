import { formatRequestNumber } from '@realtor/domain/client-requests/request-formats';
import { formatDayAndTime } from '@realtor/domain/formats/dates';
import type { InternalRequestHeader } from '@realtor/domain/internal-requests/internal-request';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { Card } from '../../ui/card.tsx';
import { CommentCount } from '../../ui/comment-count.tsx';
import { IconText } from '../../ui/icon-text.tsx';
import { joinPhraseWords } from '../../ui/join-phrase-words.ts';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useProgress } from './use-progress.ts';

export function InternalRequestCard({
  request,
  now,
}: {
  request: InternalRequestHeader;
  now: Date;
}): ReactNode {
  const { t } = useTranslation('internalRequests');
  const language = useLanguage();
  const { user } = useUserScope();
  const progress = useProgress(request);
  const { author, commentCount } = request;
  const details = [
    request.property?.address ?? request.clientRequest?.clientName,
    author.id === user.id ? null : author.fullName,
    formatDayAndTime(request.createdAt, now, language),
  ];

  return (
    <Card onPress={() => router.push(`/internal-requests/${request.id}`)}>
      <View style={styles.line}>
        <Text variant="headline" style={styles.stretched}>
          {t(`kinds.${request.kind}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatRequestNumber(request.number)}
        </Text>
      </View>
      <Text numberOfLines={2}>{request.text}</Text>
      <Text variant="caption" color="textSecondary">
        {joinPhraseWords(details.filter(Boolean).join(' · '))}
      </Text>
      <View style={[styles.line, styles.progress]}>
        <IconText icon={progress.icon} text={progress.text} color={progress.tone} style={styles.stretched} />
        <CommentCount count={commentCount} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  progress: { paddingTop: SPACING.xs },
  stretched: { flex: 1 },
});
