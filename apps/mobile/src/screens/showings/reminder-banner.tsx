import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminderPermission } from '../../features/reminders/use-reminder-permission.ts';
import { Banner } from '../../ui/banner.tsx';

/** Names the first permission that reminders lack, and leads to where it is granted. */
export function ReminderBanner(): ReactNode {
  const { t } = useTranslation('showings');
  const { permissions, requestMissingPermission } = useReminderPermission();
  if (!permissions) {
    return null;
  }
  if (permissions.status !== 'granted') {
    return (
      <Banner icon={BellOff} text={t(`reminders.${permissions.status}`)} onPress={requestMissingPermission} />
    );
  }
  return (
    !permissions.canScheduleExactly && (
      <Banner icon={AlarmClockOff} text={t('reminders.inexact')} onPress={requestMissingPermission} />
    )
  );
}
