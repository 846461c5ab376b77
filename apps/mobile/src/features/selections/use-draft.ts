import type { PropertyCard } from '@realtor/domain/properties/property';
import { MAX_SELECTION_SIZE, toSelectedProperty } from '@realtor/domain/selections/selection';
import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservedValue } from '../../offline/hooks.ts';
import { useRequiredContext } from '../../required-context.ts';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { showWarningToast } from '../../ui/toast.tsx';
import type { DraftId, DraftStore } from './draft-store.ts';
import { type Draft, hasProperty } from './draft.ts';

export const DraftStoreContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  return useRequiredContext(DraftStoreContext, 'DraftStoreContext');
}

export function useDraft(draftId: DraftId): Draft {
  const store = useDraftStore();
  return useObservedValue(() => store.getDraft(draftId));
}

/** Renders its caller again only when this listing enters or leaves the draft. */
export function useDraftToggle(
  draftId: DraftId,
  property: PropertyCard,
): { isSelected: boolean; toggle: () => void } {
  const store = useDraftStore();
  const { t } = useTranslation('selections');
  const isSelected = useObservedValue(() => hasProperty(store.getDraft(draftId), property.id));

  function toggle(): void {
    playSelectionHaptic();
    if (isSelected) {
      store.removeProperty(draftId, property.id);
    } else if (!store.addProperty(draftId, toSelectedProperty(property))) {
      showWarningToast(t('draft.full', { max: MAX_SELECTION_SIZE }));
    }
  }

  return { isSelected, toggle };
}
