import { ApiError, createNotFoundError } from '@realtor/domain/api/api-error';
import { MAX_DOCUMENT_COUNT } from '@realtor/domain/documents/document';
import {
  attachDocumentEndpoint,
  deleteDocumentEndpoint,
  getDocumentUrlEndpoint,
} from '@realtor/domain/documents/endpoints';
import { fitFileName } from '@realtor/domain/uploads/file-name';
import { countRows } from '../../database/count-rows.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { getReadableRequest, lockEditableRequest } from '../client-requests/request-access.ts';
import { FILE_URL_LIFETIME_SECONDS } from '../media/url-signer.ts';
import { claimUpload } from '../uploads/claim-upload.ts';

export function registerDocumentRoutes(router: Router, { database, getNow, urlSigner }: Dependencies): void {
  router.addWriteRoute(attachDocumentEndpoint, {
    apply: async ({ transaction, user, input: { requestId, uploadId, name } }) => {
      await lockEditableRequest(transaction, user, requestId);
      await assertBelowDocumentLimit(transaction, requestId);
      const upload = await claimUpload(transaction, {
        id: uploadId,
        uploaderId: user.id,
        target: 'client_request',
        targetId: requestId,
      });
      await transaction
        .insertInto('documents')
        .values({
          id: upload.id,
          requestId,
          uploaderId: user.id,
          name: fitFileName(name, upload.contentType),
          objectKey: upload.objectKey,
          mime: upload.contentType,
          size: upload.size,
          createdAt: getNow().toISOString(),
        })
        .execute();
    },
    respond: () => ({}),
  });

  router.addRoute(getDocumentUrlEndpoint, async ({ user, input: { requestId, documentId } }) => {
    await getReadableRequest(database, user, requestId);
    const document = await database
      .selectFrom('documents')
      .select(['objectKey', 'name'])
      .where((builder) => builder.and({ id: documentId, requestId }))
      .executeTakeFirst();
    if (!document) {
      throw createNotFoundError('Document', documentId);
    }
    return {
      downloadUrl: urlSigner.signUrl('GET', document.objectKey, FILE_URL_LIFETIME_SECONDS, document.name),
    };
  });

  router.addWriteRoute(deleteDocumentEndpoint, {
    apply: async ({ transaction, user, input: { requestId, documentId } }) => {
      await lockEditableRequest(transaction, user, requestId);
      await transaction
        .deleteFrom('documents')
        .where((builder) => builder.and({ id: documentId, requestId }))
        .execute();
    },
    respond: () => ({}),
  });
}

async function assertBelowDocumentLimit(transaction: Database, requestId: string): Promise<void> {
  const documentCount = await countRows(
    transaction.selectFrom('documents').where('requestId', '=', requestId),
  );
  if (documentCount >= MAX_DOCUMENT_COUNT) {
    throw new ApiError(409, 'too_many_documents', `A request holds at most ${MAX_DOCUMENT_COUNT} documents`);
  }
}
