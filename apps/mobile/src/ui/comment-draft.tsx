import { createContext, type Dispatch, type ReactNode, type SetStateAction, useState } from 'react';
import { useRequiredContext } from '../required-context.ts';
import { useDiscardGuard } from './use-discard-guard.ts';

interface CommentDraft {
  draft: string;
  setDraft: Dispatch<SetStateAction<string>>;
}

const CommentDraftContext = createContext<CommentDraft | null>(null);

/**
 * Holds the text of a screen's `CommentComposer`, so that it outlives the composer when the record is closed,
 * transferred or removed. It asks before the screen is left with that text.
 */
export function CommentDraftProvider({ children }: { children: ReactNode }): ReactNode {
  const [draft, setDraft] = useState('');
  useDiscardGuard(draft.trim() !== '');
  return <CommentDraftContext value={{ draft, setDraft }}>{children}</CommentDraftContext>;
}

export function useCommentDraft(): CommentDraft {
  return useRequiredContext(CommentDraftContext, 'CommentDraftContext');
}
