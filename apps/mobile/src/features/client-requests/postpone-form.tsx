import type { RequestHeader } from '@realtor/domain/client-requests/client-request';
import { canPostponeTo } from '@realtor/domain/client-requests/status-transitions';
import { formatIsoDate } from '@realtor/domain/formats/dates';
import { dateSchema } from '@realtor/domain/validation/date-schemas';
import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../ui/chip.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { IsoDateField } from './iso-date-field.tsx';
import { SheetScroll } from './sheet-scroll.tsx';
import { useRequestChange } from './use-request-change.ts';

const PRESETS = [
  { name: 'week', duration: { weeks: 1 } },
  { name: 'twoWeeks', duration: { weeks: 2 } },
  { name: 'month', duration: { months: 1 } },
] as const;

type DateError = 'date_in_past' | 'invalid_date';

function findDateError(date: string): DateError | null {
  if (!canPostponeTo({ date, timeZone: DateTime.local().zoneName }, new Date())) {
    return 'date_in_past';
  }
  return dateSchema.allows(date) ? null : 'invalid_date';
}

export function PostponeForm({ request, onDone }: { request: RequestHeader; onDone: () => void }): ReactNode {
  const { t } = useTranslation(['clientRequests', 'common']);
  const [today] = useState(() => DateTime.local());
  const [date, setDate] = useState(request.postponedUntil);
  const [dateError, setDateError] = useState<DateError | null>(null);
  const postpone = useRequestChange(() => {
    onDone();
    playSuccessHaptic();
  });

  function pickDate(pickedDate: string): void {
    setDate(pickedDate);
    setDateError(findDateError(pickedDate));
  }

  function submit(pickedDate: string): void {
    // Midnight may have passed since the date was picked.
    const error = findDateError(pickedDate);
    setDateError(error);
    if (error === null) {
      const { id, postponedUntil: previousDate } = request;
      const input = { id, previousDate, date: pickedDate, timeZone: DateTime.local().zoneName };
      postpone.mutate({ kind: 'postpone', recordId: id, input });
    }
  }

  return (
    <>
      <SheetScroll>
        <ChipRow label={t('postpone.date')}>
          {PRESETS.map(({ name, duration }) => {
            const presetDate = formatIsoDate(today.plus(duration));
            return (
              <Chip
                key={name}
                role="radio"
                isStretched
                label={t(`postpone.${name}`)}
                isSelected={date === presetDate}
                onPress={() => pickDate(presetDate)}
              />
            );
          })}
        </ChipRow>
        <IsoDateField
          label={t('postpone.date')}
          value={date}
          onChange={pickDate}
          error={dateError ? t(`errors.${dateError}`) : undefined}
          hint={date === formatIsoDate(today) ? t('postpone.todayHint') : undefined}
        />
      </SheetScroll>
      <SubmitButton
        label={t('common:save')}
        mutation={postpone}
        isDisabled={date === null || postpone.isSuccess}
        onPress={() => date && submit(date)}
      />
    </>
  );
}
