import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state.tsx';
import { goBack } from '../../ui/go-back.ts';

/** Takes the place of a form that a link opened for a showing in the wrong state. */
export function WrongStatusState({ code }: { code: 'showing_completed' | 'showing_not_started' }): ReactNode {
  const { t } = useTranslation(['showings', 'common']);
  return (
    <EmptyState
      icon={CalendarClock}
      tone="neutral"
      title={t('wrongStatus')}
      message={t(`errors.${code}`)}
      action={{ label: t('common:goBack'), onPress: goBack }}
    />
  );
}
