import { ApiError } from '@realtor/domain/api/api-error';
import type { Language } from '@realtor/domain/formats/language';
import {
  createSelectionEndpoint,
  emailSelectionEndpoint,
  markSelectionSharedEndpoint,
} from '@realtor/domain/selections/endpoints';
import type { Selection } from '@realtor/domain/selections/selection';
import { formatShareText } from '@realtor/domain/selections/selection-formats';
import type { ShareSheetAdapter } from '../../adapters/share-sheet.ts';
import type { ApiClient } from '../../api/api-client.ts';
import type { OfflineStore } from '../../offline/offline-store.ts';
import type { DraftId, DraftStore } from './draft-store.ts';
import { writeForRequest } from './write-for-request.ts';

export type SendMethod = 'email' | 'messenger' | 'myself';

interface SendDependencies {
  api: ApiClient;
  offline: OfflineStore;
  shareSheet: ShareSheetAdapter;
  store: DraftStore;
  language: Language;
}

/** Sends a draft and clears it. A rejection and a dismissed share sheet leave the draft as it is. */
export async function sendDraft(
  dependencies: SendDependencies,
  draftId: DraftId,
  method: SendMethod,
): Promise<'sent' | 'dismissed'> {
  const { api, offline, shareSheet, store, language } = dependencies;
  const requestId = method === 'myself' ? null : draftId;

  const selection = await writeForRequest(offline, requestId, () =>
    createSelection(dependencies, draftId, requestId),
  );
  if (method === 'email') {
    await writeForRequest(offline, requestId, () => api.call(emailSelectionEndpoint, { id: selection.id }));
  } else if ((await shareSheet.shareText(formatShareText(selection, language))) === 'shared') {
    await writeForRequest(offline, requestId, () =>
      api.call(markSelectionSharedEndpoint, { id: selection.id }),
    );
  } else {
    return 'dismissed';
  }

  // A client's draft that went only to the agent has yet to reach the client.
  const isDraftFinished = requestId === draftId;
  const isDraftUnchanged = Object.values(store.getDraft(draftId).selectionIds).includes(selection.id);
  if (isDraftFinished && isDraftUnchanged) {
    store.clearDraft(draftId);
  }
  return 'sent';
}

async function createSelection(
  dependencies: SendDependencies,
  draftId: DraftId,
  requestId: string | null,
): Promise<Selection> {
  const { api, store, language } = dependencies;
  const { properties, message } = store.getDraft(draftId);
  const id = store.reserveSelectionId(draftId, { language, requestId });
  const input = { id, requestId, propertyIds: properties.map((property) => property.id), message, language };
  try {
    const selection = await api.call(createSelectionEndpoint, input);
    if (selection.revokedAt === null) {
      return selection;
    }
  } catch (error) {
    if (error instanceof ApiError && error.code === 'selected_property_missing') {
      Object.keys(error.fieldErrors ?? {}).forEach((propertyId) => store.removeProperty(draftId, propertyId));
    }
    throw error;
  }
  // The agent has revoked the link of an earlier attempt.
  store.releaseSelectionIds(draftId);
  return createSelection(dependencies, draftId, requestId);
}
