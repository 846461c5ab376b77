import type { RequestHeader } from '@realtor/domain/client-requests/client-request';
import type { RequestChange } from '@realtor/domain/client-requests/request-changes';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Building from 'lucide-react-native/icons/building';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostponeForm } from '../../features/client-requests/postpone-form.tsx';
import { RefuseForm } from '../../features/client-requests/refuse-form.tsx';
import { useRequestChange } from '../../features/client-requests/use-request-change.ts';
import { ActionSheet, type SheetAction } from '../../ui/action-sheet.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { useConfirm } from '../../ui/use-confirm.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';

type FormSheetName = 'postpone' | 'refuse';
export type SheetName = 'menu' | FormSheetName;

interface RequestSheetsProps {
  request: RequestHeader;
  openSheet: SheetName | null;
  onChange: (sheet: SheetName | null) => void;
}

/** The menu of a request, and the sheets that it leads to. */
export function RequestSheets({ request, openSheet, onChange }: RequestSheetsProps): ReactNode {
  const { t } = useTranslation('clientRequests');
  const actions = useMenuActions(request, onChange);
  const closeSheet = (): void => onChange(null);

  function getSheetProps(name: FormSheetName) {
    return {
      isOpen: openSheet === name,
      onClose: closeSheet,
      title: t(`${name}.title`),
      subtitle: t(`${name}.subtitle`),
    };
  }

  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={request.clientName}
        actions={actions}
      />
      <Sheet {...getSheetProps('postpone')}>
        <PostponeForm request={request} onDone={closeSheet} />
      </Sheet>
      <Sheet {...getSheetProps('refuse')}>
        <RefuseForm requestId={request.id} onDone={closeSheet} />
      </Sheet>
    </>
  );
}

function useMenuActions(
  { id, postponedUntil }: RequestHeader,
  showSheet: (name: FormSheetName) => void,
): SheetAction[] {
  const { t } = useTranslation('clientRequests');
  const showError = useErrorToast();
  const confirm = useConfirm();
  const changeStatus = useRequestChange(playSuccessHaptic);

  function saveChange(change: RequestChange): void {
    changeStatus.mutate(change, { onError: showError });
  }

  function resumeRequest(): void {
    saveChange({ kind: 'resume', recordId: id, input: { id, previousDate: postponedUntil } });
  }

  async function completeRequest(): Promise<void> {
    const question = {
      title: t('complete.title'),
      message: t('complete.subtitle'),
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
