import { createContext, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../api/user-scope.ts';
import { useObservedValue } from '../offline/hooks.ts';
import { useRequiredContext } from '../required-context.ts';
import { CommentDraftStore } from './comment-draft-store.ts';
import { showErrorToast } from './toast.tsx';

const CommentDraftContext = createContext<CommentDraftStore | null>(null);

/** Creates and loads the signed-in user's `CommentDraftStore`. */
export function CommentDraftProvider({ children }: { children: ReactNode }): ReactNode {
  const { database } = useUserScope();
  const { i18n } = useTranslation();
  const [store] = useState(
    () =>
      new CommentDraftStore({
        database,
        onStorageError: () => showErrorToast(i18n.t('storageFailed', { ns: 'comments' })),
      }),
  );
  useEffect(() => void store.load(), [store]);
  return <CommentDraftContext value={store}>{children}</CommentDraftContext>;
}

export function useCommentDraftStore(): CommentDraftStore {
  return useRequiredContext(CommentDraftContext, 'CommentDraftContext');
}

export function useCommentDraft(threadId: string): string {
  const store = useCommentDraftStore();
  return useObservedValue(() => store.getDraft(threadId));
}
