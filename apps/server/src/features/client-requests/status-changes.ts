import { ApiError } from '@realtor/domain/api/api-error';
import {
  ACTIVE_FIELDS,
  canPostponeTo,
  createPostponedFields,
  getStatusEventKind,
  type Postponement,
  resumeIfDue,
  type StatusFields,
} from '@realtor/domain/client-requests/status-transitions';
import type { FieldConflict } from '@realtor/domain/sync/merge-edit';
import { mergeRowEdit } from '../sync/merge-row-edit.ts';
import { lockEditableRequest } from './request-access.ts';
import type { RequestWrite } from './request-writes.ts';

/** `postponedUntil` as the user saw it, if their client sent it. */
type PreviousDate = string | null | undefined;

export function postponeRequest(
  write: RequestWrite,
  postponement: Postponement,
  previousDate: PreviousDate,
): Promise<FieldConflict[]> {
  if (!canPostponeTo(postponement, write.editedAt)) {
    const message = `date ${postponement.date} must be today or later in ${postponement.timeZone}`;
    throw new ApiError(422, 'date_in_past', message, { date: 'date_in_past' });
  }
  return changePostponement(write, createPostponedFields(postponement, write.editedAt), previousDate);
}

export function resumeRequest(write: RequestWrite, previousDate: PreviousDate): Promise<FieldConflict[]> {
  return changePostponement(write, ACTIVE_FIELDS, previousDate);
}

/** A final status outranks any edit time, so there is nothing to merge. */
export async function closeRequest(write: RequestWrite, fields: StatusFields): Promise<void> {
  await lockEditableRequest(write.transaction, write.user, write.requestId);
  await saveStatus(write, fields);
}

/** Postponing and resuming are edits of the field `postponedUntil`, so the later of two wins. */
async function changePostponement(
  write: RequestWrite,
  fields: StatusFields,
  previousDate: PreviousDate,
): Promise<FieldConflict[]> {
  const { transaction, user, requestId, editedAt } = write;
  const request = await lockEditableRequest(transaction, user, requestId);
  const edit = {
    changes: { postponedUntil: fields.postponedUntil },
    previous: { postponedUntil: previousDate },
  };
  // The phone shows an expired postponement as active before the resume job has run.
  const currentRequest = resumeIfDue(request, editedAt);
  const { appliedChanges, fieldEditTimes, conflicts } = mergeRowEdit(currentRequest, edit, editedAt);

  if (appliedChanges.postponedUntil !== undefined) {
    await transaction
      .updateTable('clientRequests')
      .set({ fieldEditTimes })
      .where('id', '=', requestId)
      .execute();
    if (fields.resumeAt !== request.resumeAt) {
      await saveStatus(write, fields);
    }
  }
  return conflicts;
}

async function saveStatus(write: RequestWrite, fields: StatusFields): Promise<void> {
  const { transaction, user, requestId, editedAt } = write;
  await transaction.updateTable('clientRequests').set(fields).where('id', '=', requestId).execute();
  await transaction
    .insertInto('requestEvents')
    .values({
      requestId,
      kind: getStatusEventKind(fields.status),
      actorId: user.id,
      postponedUntil: fields.postponedUntil,
      createdAt: editedAt.toISOString(),
    })
    .execute();
}
