import {
  type FileUpload,
  type MediaStore,
  MissingFileError,
} from '@realtor/mobile/src/adapters/media-store.ts';

const CACHE_NAME = 'downloads';

export const previewMediaStore: MediaStore = {
  async uploadFile(upload) {
    // An object URL ends with the page that created it.
    const file = await fetch(upload.uri).catch((cause: unknown) => {
      throw new MissingFileError(`${upload.uri} has been revoked`, { cause });
    });
    return putContent(upload, await file.arrayBuffer());
  },

  async downloadFile({ url, id, signal }) {
    const response = await fetch(url, { signal });
    if (!response.ok) {
      throw new Error(`The download got status ${response.status}`);
    }
    const content = await response.blob();
    await (await caches.open(CACHE_NAME)).put(`/${id}`, new Response(content));
    return URL.createObjectURL(content);
  },

  async findFile(id) {
    const response = await caches.match(`/${id}`, { cacheName: CACHE_NAME });
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async deleteFile(id) {
    await (await caches.open(CACHE_NAME)).delete(`/${id}`);
  },

  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};

/** `fetch` reports no upload progress. */
function putContent(
  { url, contentType, signal, onProgress }: FileUpload,
  content: ArrayBuffer,
): Promise<{ status: number; body: string }> {
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.upload.addEventListener('progress', ({ loaded, total }) => onProgress(loaded / total));
    request.addEventListener('load', () => resolve({ status: request.status, body: request.responseText }));
    request.addEventListener('loadend', () => reject(new Error('The upload got no response')));
    signal.addEventListener('abort', () => request.abort());
    request.open('PUT', url);
    request.setRequestHeader('content-type', contentType);
    request.send(content);
  });
}
