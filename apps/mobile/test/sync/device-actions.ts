import { randomUUID } from 'node:crypto';
import { clientRequestsContract, transferRequestEndpoint } from '@realtor/domain/client-requests/endpoints';
import type { RequestChange } from '@realtor/domain/client-requests/request-changes';
import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import type { RequestFields } from '@realtor/domain/client-requests/request-fields';
import { createFieldEdit } from '@realtor/domain/sync/merge-edit';
import { requestsCollection } from '../../src/features/client-requests/requests-collection.ts';
import { type ShowingChange, createBooking } from '../../src/features/showings/showing-changes.ts';
import { showingsCollection } from '../../src/features/showings/showings-collection.ts';
import type { CollectionDefinition } from '../../src/offline/collection-definition.ts';
import type { TestDevice } from './test-device.ts';

export const AGENT_COLLECTIONS: CollectionDefinition[] = [requestsCollection, showingsCollection];

const WEEK_MS = 7 * 24 * 3_600_000;

export function readRequest(device: TestDevice, id: string): Promise<ClientRequest | null> {
  return device.offline.getStore(requestsCollection).loadRecord(id);
}

export async function readCommentTexts(device: TestDevice, requestId: string): Promise<string[] | undefined> {
  return (await readRequest(device, requestId))?.comments.map((comment) => comment.text);
}

export async function listIds(device: TestDevice, definition: CollectionDefinition): Promise<string[]> {
  const store = device.offline.getStore(definition);
  await store.loadEntries();
  return (store.entries ?? []).map((entry) => String(entry.id));
}

export function changeRequest(device: TestDevice, change: RequestChange): Promise<void> {
  return device.offline.enqueue(requestsCollection, change);
}

export function changeShowing(device: TestDevice, change: ShowingChange): Promise<void> {
  return device.offline.enqueue(showingsCollection, change);
}

export async function createRequest(device: TestDevice, clientName = 'Maria Kuznetsova'): Promise<string> {
  const id = randomUUID();
  await changeRequest(device, {
    kind: 'create',
    recordId: id,
    input: {
      id,
      type: 'buy',
      propertyType: 'flat',
      clientName,
      clientPhone: '+79165550142',
      clientEmail: null,
      budget: null,
      rooms: [],
      districtIds: [],
      address: '',
      notes: '',
    },
  });
  return id;
}

export async function editRequest(
  device: TestDevice,
  id: string,
  fields: Partial<RequestFields>,
): Promise<void> {
  const edit = createFieldEdit<Partial<RequestFields>>((await readRequest(device, id)) ?? {}, fields);
  await changeRequest(device, { kind: 'edit', recordId: id, input: { id, ...edit } });
}

export function addComment(device: TestDevice, requestId: string, text: string): Promise<void> {
  return changeRequest(device, {
    kind: 'comment',
    recordId: requestId,
    input: { requestId, id: randomUUID(), text },
  });
}

export async function transferRequest(device: TestDevice, id: string, toId: string): Promise<void> {
  const { api, offline } = device;
  await offline.writeOnline(clientRequestsContract, id, () =>
    api.call(transferRequestEndpoint, { id, toId }, { maxAttemptCount: 1 }),
  );
}

export async function bookShowing(device: TestDevice, requestId: string): Promise<string> {
  const id = randomUUID();
  const startsAt = new Date(device.clock.getNow().getTime() + WEEK_MS).toISOString();
  const fields = {
    requestId,
    propertyId: null,
    startsAt,
    address: '8 Lesnaya St',
    reminderMin: 60,
    notes: '',
  };
  await changeShowing(device, createBooking(id, fields, { client: null, property: null, doorContact: null }));
  return id;
}
