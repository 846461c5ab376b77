import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DescriptionContext, QueuedMutation } from '../../offline/collection-definition.ts';
import { useOffline } from '../../offline/hooks.ts';
import { getSyncState } from '../../offline/mutation-queue.ts';
import { SyncMark } from '../../ui/sync-mark.tsx';
import { Text } from '../../ui/text.tsx';
import { showErrorToast, showSuccessToast } from '../../ui/toast.tsx';
import { useConfirm } from '../../ui/use-confirm.ts';
import { useErrorText } from '../../ui/use-error-text.ts';
import { type ChangeAction, ChangeCard } from './change-card.tsx';

interface MutationCardProps {
  mutation: QueuedMutation;
  /** True when the mutation waits for a failed create. */
  isBlocked: boolean;
  context: DescriptionContext;
}

export function MutationCard({ mutation, isBlocked, context }: MutationCardProps): ReactNode {
  const { t } = useTranslation('sync');

  const translateFailure = useFailureText();
  const actions = useMutationActions(mutation, isBlocked);
  const { definition } = useOffline().getStoreByName(mutation.collection);
  const description = definition.mutations?.describeMutation(mutation.change, context);
  const { errorCode } = mutation;

  return (
    <ChangeCard
      title={mutation.title}
      label={description?.label ?? ''}
      text={description?.text ?? ''}
      createdAt={mutation.createdAt}
      mark={<SyncMark state={getSyncState([mutation])} />}
      explanation={
        errorCode === null ? (
          isBlocked && <Text color="textSecondary">{t('blocked')}</Text>
        ) : (
          <Text color="danger">{translateFailure(errorCode)}</Text>
        )
      }
      actions={actions}
    />
  );
}

function useFailureText(): (errorCode: string) => string {
  const { t } = useTranslation('sync');
  const { translateCode } = useErrorText();
  return (errorCode) =>
    errorCode === 'not_found' ? t('failure.notFound') : translateCode(errorCode, t('failure.other'));
}

/** A pending mutation cannot be discarded, because the server may already have applied it. */
function useMutationActions({ id, errorCode }: QueuedMutation, isBlocked: boolean): ChangeAction[] {
  const { t } = useTranslation('sync');
  const offline = useOffline();
  const confirm = useConfirm();
  const translateFailure = useFailureText();

  const retry = async (): Promise<void> => {
    await offline.retry(id);
    const remaining = offline.queue.mutations.find((mutation) => mutation.id === id);
    if (!remaining) {
      showSuccessToast(t('delivered'));
    } else if (remaining.errorCode !== null) {
      showErrorToast(translateFailure(remaining.errorCode));
    }
  };
  const discard = async (): Promise<void> => {
    if (
      await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.action'),
      })
    ) {
      await offline.discard(id);
    }
  };
  const retryAction: ChangeAction = { label: t('retry'), variant: 'secondary', run: retry };
  const discardAction: ChangeAction = { label: t('discard.action'), variant: 'danger', run: discard };

  if (offline.isReadOnly) {
    return [];
  }
  if (errorCode !== null) {
    return [retryAction, discardAction];
  }
  return isBlocked ? [discardAction] : [];
}
