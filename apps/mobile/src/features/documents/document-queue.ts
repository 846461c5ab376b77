import { clientRequestsContract } from '@realtor/domain/client-requests/endpoints';
import { attachDocumentEndpoint } from '@realtor/domain/documents/endpoints';
import { UploadQueue, type UploadQueueDependencies } from '../../files/upload-queue.ts';
import type { OfflineStore } from '../../offline/offline-store.ts';

export function createDocumentQueue(
  dependencies: UploadQueueDependencies,
  offline: OfflineStore,
): UploadQueue {
  return new UploadQueue(dependencies, {
    storageKey: 'document-uploads',
    target: 'client_request',
    // A request that was created offline must reach the server before its file can be signed.
    prepareTarget: () => offline.loop.push(),
    attachFile: async (requestId, { uploadId, name }) => {
      await offline.writeOnline(clientRequestsContract, requestId, () =>
        dependencies.api.call(
          attachDocumentEndpoint,
          { requestId, uploadId, name },
          { idempotencyKey: uploadId },
        ),
      );
    },
  });
}
