import { shortenFileName } from '@realtor/domain/uploads/file-name';
import { type Directory, File } from 'expo-file-system';
import { Image } from 'expo-image';
import { type MediaStore, MissingFileError } from '../media-store.ts';
import { getFileDirectory } from './file-directories.ts';

/** File systems limit a name to 255 bytes, and a UTF-16 code unit takes up to three. */
const MAX_STORED_NAME_LENGTH = 85;

export const nativeMediaStore: MediaStore = {
  async uploadFile({ uri, url, contentType, signal, onProgress }) {
    const file = new File(uri);
    if (!file.exists) {
      throw new MissingFileError(`${uri} does not exist`);
    }
    return file.upload(url, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': contentType },
      // A background session would wait for a connection instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    });
  },

  async downloadFile({ url, id, name, signal, onProgress }) {
    const directory = getFileDirectory('downloads', id);
    directory.create({ intermediates: true, idempotent: true });
    // Android leaves what has arrived at the destination, so the file gets its name only when it is complete.
    const options = { idempotent: true, signal, onProgress };
    const partialFile = await File.downloadFileAsync(url, new File(directory, 'partial'), options);
    const storedFile = getStoredFile(id, name);
    await partialFile.move(storedFile, { overwrite: true });
    return storedFile.uri;
  },

  async findFile(id, name) {
    const file = getStoredFile(id, name);
    return file.exists ? file.uri : null;
  },

  async deleteFile(id) {
    deleteDirectory(getFileDirectory('downloads', id));
  },

  async deleteAllFiles() {
    deleteDirectory(getFileDirectory());
    // The image cache holds previews of attached documents.
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};

function getStoredFile(id: string, name: string): File {
  return new File(getFileDirectory('downloads', id), shortenFileName(name, MAX_STORED_NAME_LENGTH));
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
}
