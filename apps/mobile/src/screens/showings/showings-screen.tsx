import { groupByDay, groupScheduled, selectCompleted } from '@realtor/domain/showings/schedule';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { ShowingList } from '../../features/showings/showing-list.tsx';
import { useShowings } from '../../features/showings/use-showings.ts';
import { OfflineBanner } from '../../features/sync/offline-banner.tsx';
import { CacheContent } from '../../ui/cache-content.tsx';
import { formatCountLabel } from '../../ui/count-label.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { TabHeader } from '../../ui/header.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Screen, Toolbar } from '../../ui/screen.tsx';
import { ScrollContent } from '../../ui/scroll-content.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { useNow } from '../../ui/use-now.ts';
import { ReminderBanner } from './reminder-banner.tsx';

const TABS = ['scheduled', 'completed'] as const;
type Tab = (typeof TABS)[number];

function openNewShowing(): void {
  router.push('/showings/new');
}

export function ShowingsScreen(): ReactNode {
  const { t } = useTranslation('showings');
  const { isReadOnly } = useUserScope();
  const now = useNow();
  const [tab, setTab] = useState<Tab>('scheduled');
  const { showings, status } = useShowings();
  const scheduledSections = useMemo(() => groupScheduled(showings, now), [showings, now]);
  const completedSections = useMemo(() => groupByDay(selectCompleted(showings)), [showings]);
  const sectionsByTab = { scheduled: scheduledSections, completed: completedSections };

  const options = TABS.map((value) => {
    const showingCount = sectionsByTab[value].reduce((sum, section) => sum + section.showings.length, 0);
    return {
      value,
      label: formatCountLabel(t(`tabs.${value}`), status === 'ready' ? showingCount : undefined),
    };
  });

  return (
    <Screen>
      <TabHeader title={t('title')}>
        {!isReadOnly && (
          <IconButton icon={Plus} variant="primary" label={t('form.createTitle')} onPress={openNewShowing} />
        )}
      </TabHeader>
      <Toolbar>
        <OfflineBanner />
        <ReminderBanner />
        <SegmentedControl options={options} value={tab} onChange={setTab} />
      </Toolbar>
      <CacheContent status={status} offlineMessage={t('neverDownloaded')}>
        {sectionsByTab[tab].length === 0 ? (
          <NoShowingsState tab={tab} />
        ) : (
          <ShowingList key={tab} sections={sectionsByTab[tab]} now={now} />
        )}
      </CacheContent>
    </Screen>
  );
}

function NoShowingsState({ tab }: { tab: Tab }): ReactNode {
  const { t } = useTranslation('showings');
  const { isReadOnly } = useUserScope();
  return (
    <ScrollContent>
      <EmptyState
        icon={tab === 'scheduled' ? CalendarDays : CalendarCheck}
        title={t(`empty.${tab}.title`)}
        message={t(`empty.${tab}.message`)}
        action={isReadOnly ? undefined : { label: t('book'), onPress: openNewShowing }}
      />
    </ScrollContent>
  );
}
