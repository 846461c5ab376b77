import { deleteMediaEndpoint, moveMediaEndpoint } from '@realtor/domain/my-properties/endpoints';
import { moveItem } from '@realtor/domain/my-properties/move-item';
import type { GalleryImage } from '@realtor/domain/properties/property-detail';
import { type MutationState, useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useUserScope } from '../../api/user-scope.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';
import { storeChangedProperty } from './queries.ts';

type ImageChange = { type: 'move'; mediaId: string; toIndex: number } | { type: 'delete'; mediaId: string };

interface SavedImages {
  images: GalleryImage[];
  saveChange: (change: ImageChange) => void;
}

/** Sends changes to the listing `id` in order. Each shows in `images` at once, and disappears again if it fails. */
export function useSavedImages(id: string, serverImages: GalleryImage[]): SavedImages {
  const { api } = useUserScope();
  const showError = useErrorToast();
  const queryClient = useQueryClient();
  const mutationKey = ['image-change', id];
  const pendingChanges = useMutationState<MutationState<unknown, Error, ImageChange>>({
    filters: { mutationKey, status: 'pending' },
  }).flatMap(({ variables }) => variables ?? []);
  const { mutate } = useMutation({
    mutationKey,
    scope: { id },
    mutationFn: (change: ImageChange) =>
      change.type === 'move'
        ? api.call(moveMediaEndpoint, { id, mediaId: change.mediaId, toIndex: change.toIndex })
        : api.call(deleteMediaEndpoint, { id, mediaId: change.mediaId }),
    onSuccess: (property) => storeChangedProperty(queryClient, property),
    onError: showError,
  });
  return { images: pendingChanges.reduce(applyChange, serverImages), saveChange: mutate };
}

function applyChange(images: GalleryImage[], change: ImageChange): GalleryImage[] {
  const image = images.find(({ id }) => id === change.mediaId);
  if (!image) {
    return images;
  }
  return change.type === 'move'
    ? moveItem(images, image, change.toIndex)
    : images.filter((otherImage) => otherImage !== image);
}
