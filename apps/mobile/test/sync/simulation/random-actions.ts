import type { Faker } from '@faker-js/faker';
import { ApiError } from '@realtor/domain/api/api-error';
import { ConnectionError } from '../../../src/api/failures.ts';
import { requestsCollection } from '../../../src/features/client-requests/requests-collection.ts';
import { showingsCollection } from '../../../src/features/showings/showings-collection.ts';
import type { CollectionDefinition } from '../../../src/offline/collection-definition.ts';
import { isPending } from '../../../src/offline/mutation-queue.ts';
import {
  addComment,
  bookShowing,
  changeRequest,
  changeShowing,
  createRequest,
  editRequest,
  listIds,
  transferRequest,
} from '../device-actions.ts';
import type { TestDevice } from '../test-device.ts';

interface ActionContext {
  device: TestDevice;
  random: Faker;
  /** Unique in the database, so that each written value can be traced to its change. */
  text: string;
  colleagueId: string;
}

type Action = (context: ActionContext) => Promise<unknown>;

/** Runs `act` on a random record of those that the device lists, if it lists any. */
function createRecordAction(
  definition: CollectionDefinition,
  act: (context: ActionContext, id: string) => Promise<unknown>,
): Action {
  return async (context) => {
    const ids = await listIds(context.device, definition);
    return ids.length > 0 && act(context, context.random.helpers.arrayElement(ids));
  };
}

async function attemptTransfer({ device, colleagueId }: ActionContext, id: string): Promise<void> {
  try {
    await transferRequest(device, id, colleagueId);
  } catch (error) {
    // The user sees these failures, so the app has not accepted the transfer.
    if (!(error instanceof ConnectionError || (error instanceof ApiError && error.status !== 500))) {
      throw error;
    }
  }
}

async function editShowingNotes({ device, text }: ActionContext, id: string): Promise<void> {
  const showing = await device.offline.getStore(showingsCollection).loadRecord(id);
  const input = { id, changes: { notes: text }, previous: { notes: showing?.notes } };
  await changeShowing(device, { kind: 'edit', recordId: id, input, linkedParts: {} });
}

async function retryFailedMutation({ device }: ActionContext): Promise<void> {
  const mutation = device.offline.queue.mutations.find((candidate) => !isPending(candidate));
  if (mutation) {
    await device.offline.retry(mutation.id);
  }
}

const ACTIONS: { weight: number; value: Action }[] = [
  { weight: 2, value: ({ device, text }) => createRequest(device, text) },
  {
    weight: 12,
    value: createRecordAction(requestsCollection, ({ device, random, text }, id) =>
      editRequest(device, id, random.helpers.arrayElement([{ notes: text }, { clientName: text }])),
    ),
  },
  {
    weight: 8,
    value: createRecordAction(requestsCollection, ({ device, text }, id) => addComment(device, id, text)),
  },
  { weight: 4, value: createRecordAction(requestsCollection, attemptTransfer) },
  {
    weight: 0.5,
    value: createRecordAction(requestsCollection, ({ device }, id) =>
      changeRequest(device, { kind: 'complete', recordId: id, input: { id } }),
    ),
  },
  { weight: 2, value: createRecordAction(requestsCollection, ({ device }, id) => bookShowing(device, id)) },
  { weight: 4, value: createRecordAction(showingsCollection, editShowingNotes) },
  { weight: 2, value: retryFailedMutation },
];

export async function performRandomAction(context: ActionContext): Promise<void> {
  await context.random.helpers.weightedArrayElement(ACTIONS)(context);
}
