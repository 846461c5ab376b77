import type { ReactNode } from 'react';
import { openDraft } from '../../features/selections/navigation.ts';
import { SelectionBar } from '../../features/selections/selection-bar.tsx';
import { useRequestSelection } from './use-request-selection.ts';

export function RequestSelectionBar({ requestId }: { requestId?: string }): ReactNode {
  const { draftId, clientName } = useRequestSelection(requestId);
  return <SelectionBar draftId={draftId} clientName={clientName} onPress={() => openDraft(draftId)} />;
}
