import { writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { ApiError } from '@realtor/domain/api/api-error';
import { MAX_UPLOAD_BYTES } from '@realtor/domain/uploads/upload';
import type { LimitFunction } from 'p-limit';
import type { Dependencies } from '../../dependencies.ts';
import { getUncheckedKey } from './object-keys.ts';
import { storeCheckedFile } from './store-checked-file.ts';

/** Streams the body of a signed PUT to disk, checks it, and stores it. Each URL works once. */
export async function receiveUpload(
  { database, mediaStorage }: Dependencies,
  objectKey: string,
  request: IncomingMessage,
  limitChecks: LimitFunction,
): Promise<void> {
  assertValidContentLength(request);
  const upload = await database
    .updateTable('uploads')
    .set({ isUrlUsed: true })
    .where((builder) => builder.and({ objectKey, isUrlUsed: false }))
    .returning(['id', 'objectKey', 'target', 'contentType'])
    .executeTakeFirst();
  if (!upload) {
    throw new ApiError(403, 'upload_url_used', 'The URL has been used; request a new one');
  }

  const uncheckedKey = getUncheckedKey(objectKey);
  const uncheckedPath = await mediaStorage.preparePath(uncheckedKey);
  try {
    await writeBody(request, uncheckedPath);
    const storedFile = await limitChecks(() => storeCheckedFile(mediaStorage, uncheckedPath, upload));
    await database.updateTable('uploads').set(storedFile).where('id', '=', upload.id).execute();
  } finally {
    await mediaStorage.deleteObject(uncheckedKey);
  }
}

/** The HTTP parser ends the body at `Content-Length`, so this check bounds the bytes written. */
function assertValidContentLength({ headers }: IncomingMessage): void {
  if (headers['content-length'] === undefined) {
    throw new ApiError(411, 'length_required', 'An upload needs a Content-Length header');
  }
  const byteCount = Number(headers['content-length']);
  if (byteCount === 0) {
    throw new ApiError(422, 'empty_file', 'The file is empty');
  }
  if (byteCount > MAX_UPLOAD_BYTES) {
    throw new ApiError(
      413,
      'file_too_large',
      `The file has ${byteCount} bytes; the limit is ${MAX_UPLOAD_BYTES}`,
    );
  }
}

async function writeBody(request: IncomingMessage, path: string): Promise<void> {
  await writeFile(path, request.iterator({ destroyOnReturn: false })).catch(
    (error: NodeJS.ErrnoException) => {
      // An unread remainder would block the error reply and the connection's next request.
      request.resume();
      throw error.code === 'ECONNRESET'
        ? new ApiError(400, 'upload_interrupted', 'The connection closed before the end of the file')
        : error;
    },
  );
}
