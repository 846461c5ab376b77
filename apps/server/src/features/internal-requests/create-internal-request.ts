import { createDuplicateIdError } from '@realtor/domain/api/api-error';
import type { ParsedInput } from '@realtor/domain/api/endpoint';
import type { createInternalRequestEndpoint } from '@realtor/domain/internal-requests/endpoints';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockEditableRequest } from '../client-requests/request-access.ts';
import { lockLinkedProperty, lockOwnProperty } from '../properties/property-locks.ts';
import { attachPlanAsSource, attachUpload, getSourceFileName } from './files.ts';

type CreateInput = ParsedInput<typeof createInternalRequestEndpoint>;

export async function createInternalRequest(
  transaction: Database,
  { mediaStorage, getNow }: Dependencies,
  user: StaffMember,
  input: CreateInput,
): Promise<void> {
  await lockSubjects(transaction, user, input);

  const { sourceMediaId, sourceUploadId, ...fields } = input;
  const request = await transaction
    .insertInto('internalRequests')
    .values({ ...fields, authorId: user.id, createdAt: getNow().toISOString() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => createDuplicateIdError('Internal request', input.id));

  if (sourceMediaId !== null) {
    await attachPlanAsSource(transaction, mediaStorage, request, sourceMediaId);
  }
  if (sourceUploadId !== null) {
    const name = getSourceFileName(request);
    await attachUpload(transaction, user, request, { uploadId: sourceUploadId, name, purpose: 'source' });
  }
}

/** Locks in the order of the triggers: the property, then the client request. */
async function lockSubjects(
  transaction: Database,
  user: StaffMember,
  { kind, requestId, propertyId }: CreateInput,
): Promise<void> {
  if (propertyId !== null && kind === 'plan_redraw') {
    await lockOwnProperty(transaction, user.id, propertyId);
  } else if (propertyId !== null) {
    await lockLinkedProperty(transaction, propertyId);
  }
  // Naming a client request opens it to a broker or a lawyer, so only its owner may do that.
  if (requestId !== null) {
    await lockEditableRequest(transaction, user, requestId);
  }
}
