import {
  cancelShowingEndpoint,
  createShowingEndpoint,
  editShowingEndpoint,
  listRequestShowingsEndpoint,
  recordShowingResultEndpoint,
  showingsContract,
} from '@realtor/domain/showings/endpoints';
import type { Showing } from '@realtor/domain/showings/showing';
import type { FieldConflict } from '@realtor/domain/sync/merge-edit';
import { createMutationReply, getEditTime, type MutationReply } from '@realtor/domain/sync/queued-mutation';
import { countRows } from '../../database/count-rows.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getReadableRequest } from '../client-requests/request-access.ts';
import { addCollectionRoutes } from '../sync/collection-routes.ts';
import { readOwnShowings, selectShowingManifest, selectShowings, toShowing } from './showing-records.ts';
import { cancelShowing, createShowing, editShowing, recordShowingResult } from './showing-writes.ts';

export function registerShowingRoutes(router: Router, dependencies: Dependencies): void {
  const { database, urlSigner, getNow } = dependencies;

  async function readReply(
    ownerId: string,
    id: string,
    conflicts: FieldConflict[] = [],
  ): Promise<MutationReply<Showing>> {
    const [record = null] = await readOwnShowings(dependencies, ownerId, [id]);
    return createMutationReply(record, conflicts);
  }

  addCollectionRoutes(router, database, showingsContract, {
    selectManifest: (source, user) => selectShowingManifest(source, user.id, getNow()),
    readRecords: (snapshot, user, ids) =>
      readOwnShowings({ ...dependencies, database: snapshot }, user.id, ids),
  });

  router.addWriteRoute(createShowingEndpoint, {
    apply: ({ transaction, user, input: { id, ageMs, ...fields } }) =>
      createShowing({ transaction, user, editedAt: getEditTime(getNow(), ageMs) }, id, fields),
    respond: ({ user, input }) => readReply(user.id, input.id),
  });

  router.addWriteRoute(editShowingEndpoint, {
    apply: ({ transaction, user, input: { id, ageMs, ...edit } }) =>
      editShowing({ transaction, user, editedAt: getEditTime(getNow(), ageMs) }, id, edit),
    respond: ({ user, input, outcome: conflicts }) => readReply(user.id, input.id, conflicts),
  });

  router.addWriteRoute(cancelShowingEndpoint, {
    apply: ({ transaction, user, input: { id, ageMs } }) =>
      cancelShowing({ transaction, user, editedAt: getEditTime(getNow(), ageMs) }, id),
    respond: ({ user, input }) => readReply(user.id, input.id),
  });

  router.addWriteRoute(recordShowingResultEndpoint, {
    apply: ({ transaction, user, input: { id, ageMs, ...result } }) =>
      recordShowingResult({ transaction, user, editedAt: getEditTime(getNow(), ageMs) }, id, result),
    respond: ({ user, input }) => readReply(user.id, input.id),
  });

  router.addRoute(listRequestShowingsEndpoint, async ({ user, input: { requestId, limit, offset } }) => {
    await getReadableRequest(database, user, requestId);
    const query = selectShowings(database, user.id, getNow()).where('requestId', '=', requestId);
    const rows = await query.orderBy('startsAt', 'desc').orderBy('id').limit(limit).offset(offset).execute();
    const totalCount = await countRows(query.clearSelect());
    return { items: rows.map((row) => toShowing(row, urlSigner)), totalCount };
  });
}
