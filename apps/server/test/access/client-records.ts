import { randomUUID } from 'node:crypto';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { createClientRequest } from '../factories/client-requests.ts';
import { createInternalRequest } from '../factories/internal-requests.ts';
import { createApplication } from '../factories/mortgages.ts';
import { createShowing } from '../factories/showings.ts';
import type { TestBackend } from '../test-backend.ts';
import { type ClientMarkers, LEGAL_CHECK_MARKER } from './markers.ts';
import type { Role } from './roles.ts';

interface ClientOptions {
  staff: Record<Role, StaffMember>;
  propertyId: string;
  markers: ClientMarkers;
  isOfficeWorkOpen: boolean;
}

/** Creates a request of the owner with one child record of each kind, and returns their ids. */
export async function createClientRecords(api: TestBackend, options: ClientOptions) {
  const { staff, propertyId, markers, isOfficeWorkOpen } = options;
  const { comment, documentName, showingNotes, ...clientFields } = markers;
  const ownerId = staff.owner.id;
  const request = await createClientRequest(api, { ...clientFields, ownerId, type: 'sell' });
  const requestId = request.id;
  const [commentId, documentId, selectionId] = [randomUUID(), randomUUID(), randomUUID()];
  const token = randomUUID().replaceAll('-', '');

  await api.database
    .insertInto('requestComments')
    .values({ id: commentId, requestId, authorId: staff.manager.id, text: comment })
    .execute();
  await api.database
    .insertInto('documents')
    .values({
      id: documentId,
      requestId,
      uploaderId: ownerId,
      name: documentName,
      objectKey: `requests/${requestId}/docs/${documentId}.pdf`,
      mime: 'application/pdf',
      size: 100,
    })
    .execute();
  await api.database
    .insertInto('selections')
    .values({ id: selectionId, ownerId, requestId, token, sentAt: request.createdAt })
    .execute();
  await api.database.insertInto('selectionItems').values({ selectionId, propertyId, position: 0 }).execute();
  const showing = await createShowing(api, { ownerId, requestId, propertyId, notes: showingNotes });
  const application = await createApplication(
    api,
    request,
    isOfficeWorkOpen
      ? {}
      : { status: 'approved', decidedById: staff.broker.id, decidedAt: request.createdAt },
  );
  const legalCheck = await createInternalRequest(api, {
    authorId: ownerId,
    requestId,
    propertyId,
    text: LEGAL_CHECK_MARKER,
    ...(!isOfficeWorkOpen && { status: 'done', assigneeId: staff.lawyer.id }),
  });

  return {
    requestId,
    commentId,
    documentId,
    selectionId,
    token,
    showingId: showing.id,
    applicationId: application.id,
    legalCheckId: legalCheck.id,
  };
}
