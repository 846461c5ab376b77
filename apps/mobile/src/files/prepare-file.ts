import { MAX_IMAGE_SIDE_PX } from '@realtor/domain/media/image';
import { fitFileName, getContentTypeOfName } from '@realtor/domain/uploads/file-name';
import {
  MAX_UPLOAD_BYTES,
  type UploadContentType,
  uploadContentTypeSchema,
  type UploadTarget,
} from '@realtor/domain/uploads/upload';
import type { ImageResizerAdapter } from '../adapters/image-resizer.ts';
import { InvalidFileError } from './file-errors.ts';
import type { PickedFile } from './picked-file.ts';

/** Keeps the small print of a photographed A4 page legible. */
const MAX_DOCUMENT_SIDE_PX = 4096;
const JPEG_QUALITY = 0.8;

export interface PreparedFile {
  uri: string;
  name: string;
  contentType: UploadContentType;
}

/** Checks a picked file. Every image is re-encoded, which converts HEIC and keeps GPS tags on the phone. */
export async function prepareFile(
  imageResizer: ImageResizerAdapter,
  file: PickedFile,
  target: UploadTarget,
): Promise<PreparedFile> {
  const contentType = file.source === 'files' ? checkDocument(file) : selectImageType(file);
  const name = fitFileName(file.name, contentType);
  if (contentType === 'application/pdf') {
    return { uri: file.uri, name, contentType };
  }
  const maxSidePx = target === 'property' ? MAX_IMAGE_SIDE_PX : MAX_DOCUMENT_SIDE_PX;
  const uri = await imageResizer
    .resizeImage(file.uri, { maxSidePx, contentType, quality: JPEG_QUALITY })
    .catch((cause: unknown) => {
      throw new InvalidFileError('invalid_image', 'The image cannot be decoded', { cause });
    });
  return { uri, name, contentType };
}

function checkDocument({ name, contentType: reportedType, size }: PickedFile): UploadContentType {
  const contentType = uploadContentTypeSchema.allows(reportedType)
    ? reportedType
    : getContentTypeOfName(name);
  if (contentType === null) {
    throw new InvalidFileError(
      'unsupported_file_type',
      `contentType ${reportedType} is not PDF, JPEG or PNG`,
    );
  }
  if (size === 0) {
    throw new InvalidFileError('empty_file', 'size is 0');
  }
  if (size !== null && size > MAX_UPLOAD_BYTES) {
    throw new InvalidFileError('file_too_large', `size ${size} is over ${MAX_UPLOAD_BYTES} bytes`);
  }
  return contentType;
}

/** A PNG stays one, because saving it as JPEG turns a transparent background black. */
function selectImageType({ contentType }: PickedFile): UploadContentType {
  return contentType === 'image/png' ? 'image/png' : 'image/jpeg';
}
