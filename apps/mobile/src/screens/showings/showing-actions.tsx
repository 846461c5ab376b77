import { formatConfirmation } from '@realtor/domain/showings/confirmation';
import { hasStarted } from '@realtor/domain/showings/schedule';
import type { Showing } from '@realtor/domain/showings/showing';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { useShowingChange } from '../../features/showings/use-showing-change.ts';
import { ActionTile, ActionTileRow } from '../../ui/action-tile.tsx';
import { Button } from '../../ui/button.tsx';
import { useConfirm } from '../../ui/use-confirm.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { useExternalApps } from '../../ui/use-external-apps.ts';
import { useLanguage } from '../../ui/use-language.ts';

/** The actions on a scheduled showing. */
export function ShowingActionTiles({ showing: { id, address } }: { showing: Showing }): ReactNode {
  const { t } = useTranslation(['showings', 'common']);
  const { isReadOnly } = useUserScope();
  const { openRoute } = useExternalApps();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const save = useShowingChange();

  async function cancelShowing(): Promise<void> {
    const question = {
      title: t('detail.cancelQuestion'),
      message: t('detail.cancelMessage'),
      confirmLabel: t('detail.cancelConfirmation'),
      cancelLabel: t('detail.keep'),
    };
    if (await confirm(question)) {
      save.mutate({ kind: 'cancel', recordId: id, input: { id } }, { onError: showError });
    }
  }

  return (
    <ActionTileRow>
      <ActionTile icon={Navigation} label={t('route')} onPress={() => openRoute(address)} />
      {!isReadOnly && (
        <>
          <ActionTile
            icon={Pencil}
            label={t('common:edit')}
            onPress={() => router.push(`/showings/${id}/edit`)}
          />
          <ActionTile icon={CalendarX} label={t('detail.cancel')} onPress={cancelShowing} />
        </>
      )}
    </ActionTileRow>
  );
}

/** The next step: confirm before the start, record the result after it, and then book again. */
export function PrimaryShowingAction({ showing, now }: { showing: Showing; now: Date }): ReactNode {
  const { t } = useTranslation('showings');
  const { shareSheet } = useAdapters();
  const { user } = useUserScope();
  const showError = useErrorToast();
  const language = useLanguage();

  function shareConfirmation(): void {
    shareSheet.shareText(formatConfirmation(showing, user, language)).catch(showError);
  }

  function bookAgain(): void {
    const params = { requestId: showing.requestId ?? undefined, propertyId: showing.propertyId ?? undefined };
    router.push({ pathname: '/showings/new', params });
  }

  if (showing.status !== 'scheduled') {
    return <Button variant="secondary" label={t('detail.bookAgain')} onPress={bookAgain} />;
  }
  if (hasStarted(showing, now)) {
    return <Button label={t('recordResult')} onPress={() => router.push(`/showings/${showing.id}/result`)} />;
  }
  return <Button icon={Share} label={t('detail.shareConfirmation')} onPress={shareConfirmation} />;
}
