import type { RequestHeader } from '@realtor/domain/client-requests/client-request';
import { createFollowUpChange } from '@realtor/domain/client-requests/follow-ups';
import { formatDayAndTime } from '@realtor/domain/formats/dates';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { showSuccessToast } from '../../ui/toast.tsx';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';
import { useRequestChange } from './use-request-change.ts';

interface FollowUpRowProps {
  request: RequestHeader;
  dueAt: string;
  /** For a row outside the request's own screen. */
  showsClient?: boolean;
  isReadOnly: boolean;
  onPress?: () => void;
}

/** A follow-up, with a button that marks it as done. */
export function FollowUpRow({
  request,
  dueAt,
  showsClient,
  isReadOnly,
  onPress,
}: FollowUpRowProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const showError = useErrorToast();
  const language = useLanguage();
  const now = useNow();
  const finish = useRequestChange(() => showSuccessToast(t('followUp.finished')));
  const isOverdue = Date.parse(dueAt) <= now.getTime();
  const details = [
    isOverdue && t('step.overdue'),
    formatDayAndTime(dueAt, now, language),
    showsClient && request.clientName,
  ];

  function finishFollowUp(): void {
    finish.mutate(createFollowUpChange(request, null), {
      onError: showError,
    });
  }

  return (
    <ListRow
      title={request.followUpText || t('step.followUp')}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconTile icon={AlarmClock} tone={isOverdue ? 'warning' : 'accent'} />}
      onPress={onPress}
      action={
        !isReadOnly && (
          <IconButton
            icon={Check}
            variant="muted"
            label={t('followUp.finish')}
            isDisabled={finish.isPending}
            onPress={finishFollowUp}
          />
        )
      }
    />
  );
}
