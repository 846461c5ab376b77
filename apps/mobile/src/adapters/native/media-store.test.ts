import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { MissingFileError } from '../media-store.ts';
import { nativeMediaStore } from './media-store.ts';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

const transfer = { url: 'https://api.example.com/media/1', signal: new AbortController().signal };

function downloadDocument(name) {
  return nativeMediaStore.downloadFile({ ...transfer, id: 'document', name, onProgress: () => {} });
}

function mockDownload({ isInterrupted }) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.create({ overwrite: true });
    if (isInterrupted) {
      throw new Error('Connection reset');
    }
    return destination;
  });
}

afterEach(() => nativeMediaStore.deleteAllFiles());

test('uploads with PUT in a foreground session and reports the sent fraction', async () => {
  const file = new File(Paths.cache, 'photo.jpg');
  file.create();
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options.onProgress({ bytesSent: 25, totalBytes: 100 });
    return { status: 204, body: '' };
  });
  const onProgress = jest.fn();

  await nativeMediaStore.uploadFile({ ...transfer, uri: file.uri, contentType: 'image/jpeg', onProgress });

  expect(upload).toHaveBeenCalledWith(
    transfer.url,
    expect.objectContaining({
      httpMethod: 'PUT',
      sessionType: 'foreground',
      headers: { 'Content-Type': 'image/jpeg' },
    }),
  );
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('reports a file that the system has purged', async () => {
  const upload = { ...transfer, uri: new File(Paths.cache, 'purged.jpg').uri };

  await expect(nativeMediaStore.uploadFile(upload)).rejects.toThrow(MissingFileError);
});

test('stores a download under its name', async () => {
  mockDownload({ isInterrupted: false });

  await downloadDocument('Договор №5.pdf');

  expect(new File(await nativeMediaStore.findFile('document', 'Договор №5.pdf')).name).toBe('Договор №5.pdf');
});

test('does not offer an interrupted download as stored', async () => {
  mockDownload({ isInterrupted: true });

  await expect(downloadDocument('Contract.pdf')).rejects.toThrow('Connection reset');

  expect(await nativeMediaStore.findFile('document', 'Contract.pdf')).toBeNull();
});

test('deletes downloads with all other files', async () => {
  mockDownload({ isInterrupted: false });
  await downloadDocument('Contract.pdf');

  await nativeMediaStore.deleteAllFiles();

  expect(await nativeMediaStore.findFile('document', 'Contract.pdf')).toBeNull();
});

test('clears the image cache with all other files', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();

  await nativeMediaStore.deleteAllFiles();

  expect(clearDiskCache).toHaveBeenCalled();
});
