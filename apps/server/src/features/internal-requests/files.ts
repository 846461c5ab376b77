import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { ApiError } from '@realtor/domain/api/api-error';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { fitFileName } from '@realtor/domain/uploads/file-name';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { InternalFilePurpose, InternalRequests } from '../../database/generated-types.ts';
import type { MediaStorage } from '../media/media-storage.ts';
import { addPlanFromObject } from '../my-properties/property-media.ts';
import { claimUpload } from '../uploads/claim-upload.ts';
import { createObjectKey } from '../uploads/object-keys.ts';
import { lockInternalRequest } from './access.ts';

type InternalRequestRow = Selectable<InternalRequests>;

export function getSourceFileName({ number }: InternalRequestRow): string {
  return `source-${number}.jpg`;
}

export async function attachUpload(
  transaction: Database,
  user: StaffMember,
  request: InternalRequestRow,
  { uploadId, name, purpose }: { uploadId: string; name: string; purpose: InternalFilePurpose },
): Promise<void> {
  const { objectKey, contentType, size } = await claimUpload(transaction, {
    id: uploadId,
    uploaderId: user.id,
    target: 'internal_request',
    targetId: request.id,
  });
  if (request.kind === 'plan_redraw' && contentType === 'application/pdf') {
    throw new ApiError(422, 'plan_not_image', `The ${purpose} of a plan_redraw must be a JPEG or PNG image`);
  }
  await transaction
    .insertInto('internalRequestFiles')
    .values({
      internalRequestId: request.id,
      purpose,
      objectKey,
      name: fitFileName(name, contentType),
      mime: contentType,
      size,
    })
    .execute();
}

/** Copies the plan, so that the drafter keeps the source when the agent deletes it from the listing. */
export async function attachPlanAsSource(
  transaction: Database,
  mediaStorage: MediaStorage,
  request: InternalRequestRow,
  mediaId: string,
): Promise<void> {
  const plan = await transaction
    .selectFrom('media')
    .select('objectKey')
    .where('id', '=', mediaId)
    .where('propertyId', '=', request.propertyId)
    .where('kind', '=', 'plan')
    .executeTakeFirst();
  if (!plan) {
    throw new ApiError(
      422,
      'plan_not_found',
      `Media ${mediaId} is not a plan of property ${request.propertyId}`,
    );
  }
  const content = await readFile(mediaStorage.getPath(plan.objectKey));
  const id = randomUUID();
  const mime = 'image/jpeg';
  const objectKey = createObjectKey({
    id,
    target: 'internal_request',
    targetId: request.id,
    contentType: mime,
  });
  await transaction
    .insertInto('internalRequestFiles')
    .values({
      id,
      internalRequestId: request.id,
      purpose: 'source',
      objectKey,
      name: getSourceFileName(request),
      mime,
      size: content.length,
    })
    .execute();
  await mediaStorage.writeObject(objectKey, content);
}

/** Does nothing while the listing already has the plan. */
export async function addRedrawnPlan(
  transaction: Database,
  mediaStorage: MediaStorage,
  user: StaffMember,
  id: string,
): Promise<void> {
  const { kind, propertyId } = await lockInternalRequest(transaction, user, id);
  const result = await transaction
    .selectFrom('internalRequestFiles')
    .selectAll()
    .where('internalRequestId', '=', id)
    .where('purpose', '=', 'result')
    .executeTakeFirst();
  if (kind !== 'plan_redraw' || propertyId === null || !result) {
    throw new ApiError(409, 'no_redrawn_plan', `Internal request ${id} has no redrawn plan for a property`);
  }
  if (result.mediaId !== null) {
    return;
  }
  const mediaId = await addPlanFromObject(transaction, mediaStorage, {
    userId: user.id,
    propertyId,
    sourceKey: result.objectKey,
  });
  await transaction
    .updateTable('internalRequestFiles')
    .set({ mediaId })
    .where('id', '=', result.id)
    .execute();
}
