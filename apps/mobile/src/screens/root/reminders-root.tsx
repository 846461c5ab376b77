import { formatDayAndTime } from '@realtor/domain/formats/dates';
import { createReminder, type Reminder } from '@realtor/domain/reminders/reminder-plan';
import { getReminderTime } from '@realtor/domain/showings/schedule';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { requestsCollection } from '../../features/client-requests/requests-collection.ts';
import { useScheduledReminders } from '../../features/reminders/use-scheduled-reminders.ts';
import { useShowings } from '../../features/showings/use-showings.ts';
import { useEntries } from '../../offline/hooks.ts';
import { useOpenSheets } from '../../ui/open-sheets.ts';
import { showErrorToast } from '../../ui/toast.tsx';
import { useLanguage } from '../../ui/use-language.ts';

/** Keeps the device's reminders in step with the cached showings and follow-ups, and opens a tapped one. */
export function RemindersRoot({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('showings');
  const { notifications } = useAdapters();
  const openSheets = useOpenSheets();
  const showingReminders = useShowingReminders();
  const followUpReminders = useFollowUpReminders();
  const reminders = useMemo(
    () => showingReminders && followUpReminders && [...showingReminders, ...followUpReminders],
    [showingReminders, followUpReminders],
  );
  useScheduledReminders({
    reminders,
    channelName: t('reminders.channel'),
    onError: () => showErrorToast(t('reminders.failed')),
  });
  useEffect(
    () => notifications.watchTaps((url) => void openSheets.closeAll().then(() => router.navigate(url))),
    [notifications, openSheets],
  );
  return children;
}

function useShowingReminders(): Reminder[] | null {
  const { t } = useTranslation('showings');
  const language = useLanguage();
  const { showings, status } = useShowings();
  return useMemo(() => {
    if (status === 'loading') {
      return null;
    }
    return showings.flatMap((showing) => {
      const dueAt = showing.status === 'scheduled' ? getReminderTime(showing) : null;
      if (!dueAt) {
        return [];
      }
      // "Today" and "Tomorrow" are relative to the moment at which the reminder appears.
      const title = t('reminders.showing', { time: formatDayAndTime(showing.startsAt, dueAt, language) });
      const body = [showing.address, showing.client?.name].filter(Boolean).join(' · ');
      return createReminder({ url: `/showings/${showing.id}`, dueAt, title, body });
    });
  }, [showings, status, language, t]);
}

function useFollowUpReminders(): Reminder[] | null {
  const { t } = useTranslation('showings');
  const { entries, status } = useEntries(requestsCollection);
  return useMemo(() => {
    if (status === 'loading') {
      return null;
    }
    return entries.flatMap(({ summary: { id, clientName, followUpAt, followUpText } }) => {
      if (followUpAt === null) {
        return [];
      }
      const title = t('reminders.followUp', { clientName });
      return createReminder({
        url: `/requests/${id}`,
        dueAt: new Date(followUpAt),
        title,
        body: followUpText,
      });
    });
  }, [entries, status, t]);
}
