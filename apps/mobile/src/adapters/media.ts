import type { FilePickerAdapter } from './file-picker.ts';
import type { FileViewerAdapter } from './file-viewer.ts';
import type { ImageResizerAdapter } from './image-resizer.ts';
import type { MediaStore } from './media-store.ts';

export interface MediaAdapters {
  filePicker: FilePickerAdapter;
  fileViewer: FileViewerAdapter;
  imageResizer: ImageResizerAdapter;
  mediaStore: MediaStore;
}
