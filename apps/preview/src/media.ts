import type { FileViewerAdapter } from '@realtor/mobile/src/adapters/file-viewer.ts';
import type { ImageResizerAdapter } from '@realtor/mobile/src/adapters/image-resizer.ts';
import type { MediaAdapters } from '@realtor/mobile/src/adapters/media.ts';
import { previewFilePicker } from './file-picker.ts';
import { previewMediaStore } from './media-store.ts';

const previewImageResizer: ImageResizerAdapter = {
  async resizeImage(uri, { maxSidePx, contentType, quality }) {
    // Decoding applies the EXIF orientation.
    const image = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    image.close();
    return URL.createObjectURL(await canvas.convertToBlob({ type: contentType, quality }));
  },
};

const previewFileViewer: FileViewerAdapter = {
  async openFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};

export function createPreviewMediaAdapters(): MediaAdapters {
  return {
    filePicker: previewFilePicker,
    fileViewer: previewFileViewer,
    imageResizer: previewImageResizer,
    mediaStore: previewMediaStore,
  };
}
