import { MemoryMediaStore } from './memory-media-store.ts';

/** The pickers cancel until a test gives them a file: `pickFile.mockResolvedValue([mediaStore.addFile(…)])`. */
export function createFakeMediaAdapters(fetch = globalThis.nodeGlobals.fetch) {
  return {
    mediaStore: new MemoryMediaStore(fetch),
    filePicker: {
      takePhoto: jest.fn(async () => []),
      pickImages: jest.fn(async () => []),
      pickFile: jest.fn(async () => []),
      recoverImages: jest.fn(async () => []),
    },
    imageResizer: { resizeImage: jest.fn(async (uri: string) => uri) },
    fileViewer: { openFile: jest.fn(async () => {}) },
  };
}
