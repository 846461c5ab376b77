import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { ApiError } from '@realtor/domain/api/api-error';
import { fileTypeFromFile } from 'file-type';
import type { Selectable } from 'kysely';
import type { Uploads } from '../../database/generated-types.ts';
import type { MediaStorage } from '../media/media-storage.ts';
import { processImage, stripImageMetadata } from '../media/process-image.ts';
import { storeImage } from '../media/stored-images.ts';

interface StoredFile {
  size: number;
  width?: number;
  height?: number;
  thumbhash?: string;
}

/** Checks the file at `path` by its content and stores it at `objectKey`. Images are re-encoded, never copied. */
export async function storeCheckedFile(
  storage: MediaStorage,
  path: string,
  { objectKey, target, contentType }: Pick<Selectable<Uploads>, 'objectKey' | 'target' | 'contentType'>,
): Promise<StoredFile> {
  const actualType = (await fileTypeFromFile(path))?.mime ?? 'of an unknown type';
  const acceptedTypes = contentType === 'application/pdf' ? [contentType] : ['image/jpeg', 'image/png'];
  if (!acceptedTypes.includes(actualType)) {
    throw new ApiError(415, 'unsupported_file_type', `The content is ${actualType}, not ${contentType}`);
  }

  if (contentType === 'application/pdf') {
    await storage.writeObject(objectKey, createReadStream(path));
    return { size: (await stat(path)).size };
  }
  if (target === 'property') {
    const image = await processImage(path);
    await storeImage(storage, objectKey, image);
    return { size: image.full.length, width: image.width, height: image.height, thumbhash: image.thumbhash };
  }
  const content = await stripImageMetadata(path, contentType === 'image/png' ? 'png' : 'jpeg');
  await storage.writeObject(objectKey, content);
  return { size: content.length };
}
