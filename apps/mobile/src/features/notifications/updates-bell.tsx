import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEntries } from '../../offline/hooks.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADII } from '../../ui/tokens.ts';
import { notificationsCollection } from './notifications-collection.ts';

/** The header button that opens Updates, with a dot while any is unread. */
export function UpdatesBell(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const { entries } = useEntries(notificationsCollection);
  const unreadCount = entries.filter(({ summary }) => !summary.isRead).length;
  return (
    <View>
      <IconButton
        icon={Bell}
        variant="surface"
        label={unreadCount > 0 ? t('bellWithUnread', { unreadCount }) : t('title')}
        onPress={() => router.push('/updates')}
      />
      {unreadCount > 0 && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  dot: {
    position: 'absolute',
    top: 6,
    right: 7,
    width: 14,
    height: 14,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
