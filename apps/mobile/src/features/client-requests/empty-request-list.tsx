import type { StatusGroup } from '@realtor/domain/client-requests/status-groups';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';

interface EmptyRequestListProps {
  /** Null when the user has no request in any group. */
  group: StatusGroup | null;
  onShowActive: () => void;
}

export function EmptyRequestList({ group, onShowActive }: EmptyRequestListProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const state = group ?? 'all';
  const action =
    state === 'all' || state === 'active'
      ? { label: t('list.emptyAction'), onPress: () => router.push('/requests/new') }
      : { label: t('list.showGroup.active'), onPress: onShowActive };
  return (
    <ScrollContent contentStyle={styles.content}>
      <EmptyState
        icon={ClipboardList}
        title={t(`list.empty.${state}.title`)}
        message={t(`list.empty.${state}.message`)}
        action={action}
      />
    </ScrollContent>
  );
}

interface NoRequestsFoundProps {
  /** Another group in which the search has matches. */
  matchingGroup?: StatusGroup;
  onShowGroup: (group: StatusGroup) => void;
  onClear: () => void;
}

export function NoRequestsFound({ matchingGroup, onShowGroup, onClear }: NoRequestsFoundProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const action = matchingGroup
    ? { label: t(`list.showGroup.${matchingGroup}`), onPress: () => onShowGroup(matchingGroup) }
    : { label: t('list.clearSearch'), onPress: onClear };
  return (
    <ScrollContent contentStyle={styles.content}>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('list.noResultsTitle')}
        message={t(matchingGroup ? 'list.foundElsewhere' : 'list.noResultsMessage')}
        action={action}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 0 } });
