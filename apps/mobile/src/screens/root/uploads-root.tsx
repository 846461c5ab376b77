import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { createDocumentQueue } from '../../features/documents/document-queue.ts';
import { createMediaQueue } from '../../features/my-properties/media-queue.ts';
import { restoreUploadQueues, type UploadQueues, UploadQueuesContext } from '../../files/upload-queues.ts';
import { useOffline } from '../../offline/hooks.ts';

/** Holds the user's upload queues above the screens, so that uploads continue while the user moves on. */
export function UploadsRoot({ children }: { children: ReactNode }): ReactNode {
  const { createId, filePicker, imageResizer, mediaStore, network } = useAdapters();
  const { api, database } = useUserScope();
  const offline = useOffline();
  const queryClient = useQueryClient();
  const [queues] = useState<UploadQueues>(() => {
    const dependencies = { api, database, createId, imageResizer, mediaStore };
    return {
      photo: createMediaQueue(dependencies, queryClient, 'photo'),
      plan: createMediaQueue(dependencies, queryClient, 'plan'),
      document: createDocumentQueue(dependencies, offline),
    };
  });

  useEffect(() => {
    void restoreUploadQueues(queues, database, filePicker);
    return () => Object.values(queues).forEach((queue) => queue.close());
  }, [queues, database, filePicker]);

  useEffect(
    () =>
      network.watchConnectivity((isOnline) => {
        if (isOnline) {
          Object.values(queues).forEach((queue) => void queue.resumeUploads());
        }
      }),
    [network, queues],
  );

  return <UploadQueuesContext value={queues}>{children}</UploadQueuesContext>;
}
