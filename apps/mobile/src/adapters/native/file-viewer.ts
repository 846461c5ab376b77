import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileViewerAdapter } from '../file-viewer.ts';

export const nativeFileViewer: FileViewerAdapter = {
  async openFile({ uri, name, contentType }) {
    const file = new File(uri);
    if (await file.canPreview({ mimeType: contentType })) {
      await file.preview({ title: name, mimeType: contentType });
    } else {
      await shareAsync(uri, { mimeType: contentType, dialogTitle: name });
    }
  },
};
