import type { MediaAdapters } from '../media.ts';
import { nativeFilePicker } from './file-picker.ts';
import { nativeFileViewer } from './file-viewer.ts';
import { nativeImageResizer } from './image-resizer.ts';
import { nativeMediaStore } from './media-store.ts';

export function createNativeMediaAdapters(): MediaAdapters {
  return {
    filePicker: nativeFilePicker,
    fileViewer: nativeFileViewer,
    imageResizer: nativeImageResizer,
    mediaStore: nativeMediaStore,
  };
}
