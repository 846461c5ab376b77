import type { MediaKind } from '@realtor/domain/media/image';
import { attachMediaEndpoint } from '@realtor/domain/my-properties/endpoints';
import type { QueryClient } from '@tanstack/react-query';
import { UploadQueue, type UploadQueueDependencies } from '../../files/upload-queue.ts';
import { storeChangedProperty } from './queries.ts';

export function createMediaQueue(
  dependencies: UploadQueueDependencies,
  queryClient: QueryClient,
  kind: MediaKind,
): UploadQueue {
  return new UploadQueue(dependencies, {
    storageKey: `${kind}-uploads`,
    target: 'property',
    attachFile: async (id, { uploadId }) => {
      const options = { idempotencyKey: uploadId };
      const property = await dependencies.api.call(attachMediaEndpoint, { id, uploadId, kind }, options);
      await storeChangedProperty(queryClient, property);
    },
  });
}
