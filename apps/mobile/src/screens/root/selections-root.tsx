import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/adapters.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { DraftStore } from '../../features/selections/draft-store.ts';
import { DraftStoreContext } from '../../features/selections/use-draft.ts';
import { showErrorToast } from '../../ui/toast.tsx';

export function SelectionsRoot({ children }: { children: ReactNode }): ReactNode {
  const { database } = useUserScope();
  const { createId } = useAdapters();
  const { i18n } = useTranslation();
  const [store] = useState(
    () =>
      new DraftStore({
        database,
        createId,
        onStorageError: () => showErrorToast(i18n.t('draft.storageFailed', { ns: 'selections' })),
      }),
  );
  useEffect(() => void store.load(), [store]);
  return <DraftStoreContext value={store}>{children}</DraftStoreContext>;
}
