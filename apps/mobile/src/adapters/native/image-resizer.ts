import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageResizerAdapter } from '../image-resizer.ts';
import { createUniqueDirectory } from './file-directories.ts';

export const nativeImageResizer: ImageResizerAdapter = {
  async resizeImage(uri, { maxSidePx, contentType, quality }) {
    // These options downsample while decoding and, unlike `resize`, never enlarge.
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
    const image = await context.renderAsync().finally(() => context.release());
    const format = contentType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    const result = await image.saveAsync({ format, compress: quality }).finally(() => image.release());

    const file = new File(result.uri);
    await file.move(createUniqueDirectory());
    return file.uri;
  },
};
