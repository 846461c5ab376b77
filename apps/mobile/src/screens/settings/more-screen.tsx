import { hasAgentRights } from '@realtor/domain/staff/staff-member';
import { useQueryClient } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Percent from 'lucide-react-native/icons/percent';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../api/user-scope.ts';
import { useActiveInternalRequestCount } from '../../features/internal-requests/queries.ts';
import { usePendingApplicationCount } from '../../features/mortgages/application-queries.ts';
import { useStatusCounts } from '../../features/my-properties/queries.ts';
import { NewArticlesBadge } from '../../features/news/new-articles-badge.tsx';
import { OwnRatingBadge } from '../../features/ratings/own-rating-badge.tsx';
import { useSyncStatus } from '../../features/sync/use-sync-status.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Card, RowGroup } from '../../ui/card.tsx';
import { TabHeader } from '../../ui/header.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING, type Tone } from '../../ui/tokens.ts';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { user } = useUserScope();
  const queryClient = useQueryClient();
  const activePropertyCount = useStatusCounts()?.active;
  const applicationCount = usePendingApplicationCount();
  const internalRequestCount = useActiveInternalRequestCount();
  const { pendingCount, failedCount } = useSyncStatus();
  const hasApplications = user.officeRole !== 'drafter' && user.officeRole !== 'lawyer';
  return (
    <Screen>
      <TabHeader title={t('common:tabs.more')} />
      <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <Card style={styles.profile}>
          <Avatar fullName={user.fullName} avatarUrl={user.avatarUrl} size={56} />
          <View style={styles.profileTexts}>
            <Text variant="headline">{user.fullName}</Text>
            <Text variant="caption" color="textSecondary">{`${user.position} · ${user.department}`}</Text>
          </View>
          <OwnRatingBadge />
        </Card>
        <RowGroup>
          {hasAgentRights(user) && (
            <MenuRow
              icon={House}
              title={t('more.myProperties')}
              href="/my-properties"
              detail={<Count value={activePropertyCount} />}
            />
          )}
          <MenuRow icon={Send} title={t('more.selections')} href="/selections" />
          <MenuRow icon={Percent} title={t('more.calculator')} href="/mortgage" />
          {hasApplications && (
            <MenuRow
              icon={FileText}
              title={t('more.applications')}
              href="/mortgage/applications"
              detail={<Count value={applicationCount} />}
            />
          )}
          <MenuRow
            icon={Building}
            title={t('more.internalRequests')}
            href="/internal-requests"
            detail={<Count value={internalRequestCount} />}
          />
        </RowGroup>
        <RowGroup>
          <MenuRow
            icon={Newspaper}
            tone="success"
            title={t('more.news')}
            href="/news"
            detail={<NewArticlesBadge />}
          />
          <MenuRow icon={Trophy} tone="warning" title={t('more.rating')} href="/rating" />
        </RowGroup>
        <RowGroup>
          <MenuRow
            icon={RefreshCw}
            title={t('more.sync')}
            href="/sync"
            tone={failedCount > 0 ? 'danger' : 'accent'}
            detail={<Count value={pendingCount + failedCount} />}
          />
          <MenuRow icon={MessageSquare} title={t('more.feedback')} href="/feedback" />
          <MenuRow icon={Settings} title={t('title')} href="/settings" />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

interface MenuRowProps {
  icon: LucideIcon;
  title: string;
  href: Href;
  tone?: Tone;
  detail?: ReactNode;
}

function MenuRow({ icon, title, href, tone, detail }: MenuRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      detail={detail}
      onPress={() => router.push(href)}
    />
  );
}

function Count({ value = 0 }: { value: number | undefined }): ReactNode {
  return value > 0 ? <Text color="textSecondary">{value}</Text> : null;
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  profileTexts: { flex: 1 },
});
