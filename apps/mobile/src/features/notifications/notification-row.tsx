import { formatDayAndTime } from '@realtor/domain/formats/dates';
import type { Notification, NotificationKind } from '@realtor/domain/notifications/notification';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockArrowUp from 'lucide-react-native/icons/clock-arrow-up';
import Heart from 'lucide-react-native/icons/heart';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADII, ROW_LEADING_SIZE, SPACING, type Tone } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useLanguage } from '../../ui/use-language.ts';

const APPEARANCES: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  listing_liked: { icon: Heart, tone: 'success' },
  listing_declined: { icon: ThumbsDown, tone: 'neutral' },
  listing_noted: { icon: MessageCircle, tone: 'accent' },
  request_transferred: { icon: ArrowRightLeft, tone: 'accent' },
  request_resumed: { icon: ClockArrowUp, tone: 'accent' },
  request_commented: { icon: MessageCircle, tone: 'accent' },
  internal_request_created: { icon: Inbox, tone: 'accent' },
  internal_request_commented: { icon: MessageCircle, tone: 'accent' },
  internal_request_finished: { icon: CircleCheck, tone: 'success' },
  application_submitted: { icon: Landmark, tone: 'accent' },
  application_approved: { icon: Landmark, tone: 'success' },
  application_rejected: { icon: Landmark, tone: 'danger' },
};

interface NotificationRowProps {
  notification: Notification;
  now: Date;
  onPress: () => void;
}

export function NotificationRow({ notification, now, onPress }: NotificationRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['notifications', 'internalRequests']);
  const language = useLanguage();
  const { kind, isRead, excerpt, createdAt, internalRequestKind } = notification;
  const values = {
    clientName: notification.clientName ?? t('unnamedClient'),
    actorName: notification.actorName ?? t('unnamedColleague'),
    subject: internalRequestKind ? t(`internalRequests:kinds.${internalRequestKind}`) : notification.subject,
  };
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconTile {...APPEARANCES[kind]} size={ROW_LEADING_SIZE} />
      <View style={styles.texts}>
        <Text variant={isRead ? 'bodyMedium' : 'bodyStrong'}>{t(`kinds.${kind}.title`, values)}</Text>
        <Text>{t(`kinds.${kind}.detail`, values)}</Text>
        {excerpt !== '' && (
          <Text color="textSecondary" numberOfLines={2}>
            {t('quote', { excerpt })}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {formatDayAndTime(createdAt, now, language)}
        </Text>
      </View>
      {!isRead && <View role="img" aria-label={t('unread')} style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: RADII.round, backgroundColor: colors.accent },
}));
