import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import type { RequestChange } from '@realtor/domain/client-requests/request-changes';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Building from 'lucide-react-native/icons/building';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { useClosureWarning } from '../../features/client-requests/use-closure-warning.ts';
import { useRequestChange } from '../../features/client-requests/use-request-change.ts';
import type { SheetAction } from '../../ui/action-sheet.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { useConfirm } from '../../ui/use-confirm.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';

export type FormSheetName = 'postpone' | 'refuse';

export function useMenuActions(
  request: ClientRequest,
  showSheet: (name: FormSheetName) => void,
): SheetAction[] {
  const { t } = useTranslation('clientRequests');
  const showError = useErrorToast();
  const confirm = useConfirm();
  const changeStatus = useRequestChange(playSuccessHaptic);
  const completionWarning = useClosureWarning(request, 'complete');
  const { id, postponedUntil } = request;

  function saveChange(change: RequestChange): void {
    changeStatus.mutate(change, { onError: showError });
  }

  function resumeRequest(): void {
    saveChange({ kind: 'resume', recordId: id, input: { id, previousDate: postponedUntil } });
  }

  async function completeRequest(): Promise<void> {
    const question = {
      title: t('complete.title'),
      message: completionWarning,
      confirmLabel: t('actions.complete'),
    };
    if (await confirm({ ...question, isDestructive: false })) {
      saveChange({ kind: 'complete', recordId: id, input: { id } });
    }
  }

  const postponeAction = {
    icon: CirclePause,
    label: t('actions.postpone'),
    onPress: () => showSheet('postpone'),
  };
  const postponedActions = [
    { icon: CirclePlay, label: t('actions.resume'), onPress: resumeRequest },
    { ...postponeAction, label: t('actions.changeDate') },
  ];
  return [
    {
      icon: AlarmClock,
      label: t('actions.followUp'),
      onPress: () => router.push(`/requests/${id}/follow-up`),
    },
    {
      icon: Building,
      label: t('actions.internalRequest'),
      onPress: () => router.push(`/internal-requests/new?requestId=${id}`),
    },
    {
      icon: ArrowRightLeft,
      label: t('actions.transfer'),
      onPress: () => router.push(`/requests/${id}/transfer`),
    },
    ...(postponedUntil === null ? [postponeAction] : postponedActions),
    { icon: CircleCheck, label: t('actions.complete'), onPress: completeRequest },
    { icon: CircleX, label: t('actions.refuse'), isDestructive: true, onPress: () => showSheet('refuse') },
  ];
}
