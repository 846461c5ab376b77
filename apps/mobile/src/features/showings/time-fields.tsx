import { formatTime } from '@realtor/domain/formats/dates';
import type { ShowingFields } from '@realtor/domain/showings/endpoints';
import { findNearbyShowing, hasReminderPassed, hasStarted } from '@realtor/domain/showings/schedule';
import { formatDuration } from '@realtor/domain/showings/showing-labels';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner.tsx';
import { ChipField } from '../../ui/chip-field.tsx';
import { DateTimeField } from '../../ui/date-time-field.tsx';
import { useFormField } from '../../ui/form-fields.tsx';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';
import { useShowings } from './use-showings.ts';

const REMINDER_OPTIONS_MIN = [30, 60, 120, 24 * 60, null];

interface TimeFieldsProps {
  control: Control<ShowingFields>;
  /** Null for a new showing. */
  showingId: string | null;
}

/** The date, time and reminder of the showing form, with the warnings that depend on them. */
export function TimeFields({ control, showingId }: TimeFieldsProps): ReactNode {
  const { t } = useTranslation('showings');
  const language = useLanguage();
  const now = useNow();
  const { showings } = useShowings();
  const start = useFormField(control, 'startsAt');
  const reminder = useFormField(control, 'reminderMin');
  const timing = { startsAt: start.value, reminderMin: reminder.value };
  const nearbyShowing = findNearbyShowing(showings, { id: showingId, startsAt: start.value });
  const isTooLateToRemind = hasReminderPassed(timing, now) && !hasStarted(timing, now);

  function changeStart(date: Date): void {
    start.onChange(DateTime.fromJSDate(date).startOf('minute').toJSDate().toISOString());
  }

  return (
    <>
      <DateTimeField
        label={t('form.date')}
        mode="date"
        value={new Date(start.value)}
        onChange={changeStart}
      />
      <DateTimeField
        label={t('form.time')}
        mode="time"
        value={new Date(start.value)}
        onChange={changeStart}
        error={start.error}
      />
      {nearbyShowing && (
        <Banner
          icon={TriangleAlert}
          text={t('form.nearby', {
            time: formatTime(nearbyShowing.startsAt),
            address: nearbyShowing.address,
          })}
        />
      )}
      <ChipField
        label={t('form.reminderLead')}
        options={REMINDER_OPTIONS_MIN}
        getOptionLabel={(option) =>
          option === null ? t('form.noReminder') : formatDuration(option, language)
        }
        value={reminder.value}
        onChange={reminder.onChange}
      />
      {isTooLateToRemind && <Banner icon={BellOff} text={t('form.reminderPassed')} />}
    </>
  );
}
