import { formatRequestNumber } from '@realtor/domain/client-requests/request-formats';
import { formatDayAndTime } from '@realtor/domain/formats/dates';
import type { InternalRequestHeader } from '@realtor/domain/internal-requests/internal-request';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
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
        {details.filter(Boolean).join(' · ')}
      </Text>
      <View style={[styles.line, styles.progress]}>
        <Icon icon={progress.icon} size={16} color={progress.tone} />
        <Text variant="caption" color={progress.tone} style={styles.stretched}>
          {progress.text}
        </Text>
        {commentCount > 0 && (
          <View role="img" aria-label={t('list.commentCount', { count: commentCount })} style={styles.line}>
            <Icon icon={MessageCircle} size={16} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {commentCount}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  progress: { paddingTop: SPACING.xs },
  stretched: { flex: 1 },
});
