import type { Image, MediaKind } from '@realtor/domain/media/image';
import { deleteMediaEndpoint, moveMediaEndpoint } from '@realtor/domain/my-properties/endpoints';
import { moveItem } from '@realtor/domain/my-properties/move-item';
import type { GalleryImage, PropertyDetail } from '@realtor/domain/properties/property-detail';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useUserScope } from '../../api/user-scope.ts';
import type { QueuedUpload } from '../../files/upload-queue.ts';
import { useUploadQueues } from '../../files/upload-queues.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { storeChangedProperty } from './queries.ts';

export interface MediaSubject {
  kind: MediaKind;
  propertyId: string;
  /** Null until the listing is published. Its images then wait on the phone. */
  gallery: GalleryImage[] | null;
}

export interface MediaItem extends Image {
  thumbhash?: string;
  /** Absent once the image is on the listing. */
  upload?: QueuedUpload;
}

export interface MediaItems {
  items: MediaItem[];
  /** The first this many items can be reordered; the rest are uploading. */
  movableCount: number;
  moveTo: (item: MediaItem, toIndex: number) => void;
  remove: (item: MediaItem) => void;
}

/** Lists a listing's images of one kind, then its uploads. The calling component must be an `observer`. */
export function useMediaItems({ kind, propertyId: id, gallery }: MediaSubject): MediaItems {
  const { api } = useUserScope();
  const showError = useErrorToast();
  const queryClient = useQueryClient();
  const queue = useUploadQueues()[kind];
  const writeOptions = {
    scope: { id },
    onSuccess: (property: PropertyDetail) => storeChangedProperty(queryClient, property),
    onError: showError,
  };
  const move = useMutation({
    ...writeOptions,
    mutationFn: (input: { mediaId: string; toIndex: number }) =>
      api.call(moveMediaEndpoint, { id, ...input }),
  });
  const deletion = useMutation({
    ...writeOptions,
    mutationFn: (mediaId: string) => api.call(deleteMediaEndpoint, { id, mediaId }),
  });

  // A write in flight shows at once, and disappears again if it fails.
  const savedImages = (gallery ?? []).filter(
    (image) => image.kind === kind && !(deletion.isPending && deletion.variables === image.id),
  );
  const movedImage = savedImages.find((image) => image.id === move.variables?.mediaId);
  const images =
    move.isPending && movedImage ? moveItem(savedImages, movedImage, move.variables.toIndex) : savedImages;
  const uploads = queue
    .getUploads(id, gallery ?? [])
    .map((upload) => ({ id: upload.id, url: upload.file.uri, upload }));

  return {
    items: [...images, ...uploads],
    movableCount: gallery === null ? uploads.length : images.length,
    moveTo: ({ id: mediaId, upload }, toIndex) =>
      upload ? queue.moveUpload(upload, toIndex) : move.mutate({ mediaId, toIndex }),
    remove: ({ id: mediaId, upload }) => (upload ? queue.removeUploads([upload]) : deletion.mutate(mediaId)),
  };
}
