import type { GalleryImage } from '@realtor/domain/properties/property-detail';
import { useTranslation } from 'react-i18next';

/** Returns a function that names an image by its position among those of its kind: `Plan 1 of 2`. */
export function useImageLabel(gallery: readonly GalleryImage[]): (image: GalleryImage) => string {
  const { t } = useTranslation('properties');
  return (image) => {
    const imagesOfKind = gallery.filter(({ kind }) => kind === image.kind);
    return t(image.kind, { position: imagesOfKind.indexOf(image) + 1, total: imagesOfKind.length });
  };
}
