import { isRequestClosed } from '@realtor/domain/client-requests/client-request';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestField } from '../../features/client-requests/request-field.tsx';
import { useRequest } from '../../features/client-requests/use-requests.ts';
import type { DraftId } from '../../features/selections/draft-store.ts';
import { useDraftStore } from '../../features/selections/use-draft.ts';
import { useOpenSheets } from '../../ui/open-sheets.ts';
import { useConfirm } from '../../ui/use-confirm.ts';

interface DraftClientFieldProps {
  draftId: DraftId;
  isDisabled: boolean;
  onChange: () => void;
}

/** Choosing a client moves the draft to their request. */
export function DraftClientField({ draftId, isDisabled, onChange }: DraftClientFieldProps): ReactNode {
  const { t } = useTranslation('selections');
  const store = useDraftStore();
  const confirm = useConfirm();
  const openSheets = useOpenSheets();
  const { request, status } = useRequest(draftId);
  const isClientGone = request ? isRequestClosed(request) : draftId !== null && status === 'ready';

  async function confirmMerge(targetId: DraftId): Promise<boolean> {
    const count = store.getDraft(targetId).properties.length;
    if (count === 0) {
      return true;
    }
    return confirm({
      title: t('merge.title'),
      message: t(targetId === null ? 'merge.general' : 'merge.client', { count }),
      confirmLabel: t('merge.confirm'),
      isDestructive: false,
    });
  }

  async function moveDraft(targetId: DraftId): Promise<void> {
    // Moving the draft remounts this field, and with it the picker's sheet.
    await openSheets.closeAll();
    if (!isDisabled && targetId !== draftId && (await confirmMerge(targetId))) {
      store.moveDraft(draftId, targetId);
      router.setParams({ requestId: targetId ?? undefined });
      onChange();
    }
  }

  return (
    <RequestField
      label={t('send.client')}
      value={draftId}
      onChange={moveDraft}
      isOptional
      detail={request ? (request.clientEmail ?? t('send.noEmail')) : undefined}
      error={isClientGone ? t('send.clientGone') : undefined}
    />
  );
}
