import type { Image, MediaKind } from '@realtor/domain/media/image';
import type { GalleryImage } from '@realtor/domain/properties/property-detail';
import type { QueuedUpload } from '../../files/upload-queue.ts';
import { useUploadQueues } from '../../files/upload-queues.ts';
import { useSavedImages } from './use-saved-images.ts';

export interface MediaSubject {
  kind: MediaKind;
  propertyId: string;
  /** Null until the listing is published. Its images then wait on the phone. */
  gallery: GalleryImage[] | null;
}

export interface MediaItem extends Image {
  /** Unlike `id`, it stays the same when the upload finishes, so the tile and its open menu stay mounted. */
  key: string;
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
export function useMediaItems({ kind, propertyId, gallery }: MediaSubject): MediaItems {
  const queue = useUploadQueues()[kind];
  const saved = useSavedImages(
    propertyId,
    (gallery ?? []).filter((image) => image.kind === kind),
  );
  const images = saved.images.map((image) => ({ ...image, key: queue.getQueuedId(image.id) ?? image.id }));
  const uploads = queue
    .getUploads(propertyId, gallery ?? [])
    .map((upload) => ({ id: upload.id, key: upload.id, url: upload.file.uri, upload }));

  return {
    items: [...images, ...uploads],
    movableCount: gallery === null ? uploads.length : images.length,
    moveTo: ({ id, upload }, toIndex) =>
      upload ? queue.moveUpload(upload, toIndex) : saved.saveChange({ type: 'move', mediaId: id, toIndex }),
    remove: ({ id, upload }) =>
      upload ? queue.removeUploads([upload]) : saved.saveChange({ type: 'delete', mediaId: id }),
  };
}
