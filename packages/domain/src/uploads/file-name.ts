import { createRequiredTextSchema } from '../validation/field-schemas.ts';
import { FILE_EXTENSIONS, MAX_FILE_NAME_LENGTH, type UploadContentType } from './upload.ts';

const UNSAFE_CHARACTER_PATTERN = /[/\\\p{Cc}\p{Cs}]/gu;
const EXTENSION_PATTERN = /\.(pdf|jpe?g|png|heic|heif|webp)$/i;

const CONTENT_TYPES_BY_EXTENSION: Record<string, UploadContentType> = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
};

/** The name that users see and download. Path separators and control characters become `_`. */
export const fileNameSchema = createRequiredTextSchema(MAX_FILE_NAME_LENGTH).pipe((name) =>
  name.normalize('NFC').replace(UNSAFE_CHARACTER_PATTERN, '_'),
);

/** Returns null when the extension of `name` is not one of an accepted type. */
export function getContentTypeOfName(name: string): UploadContentType | null {
  const extension = EXTENSION_PATTERN.exec(name)?.[1] ?? '';
  return CONTENT_TYPES_BY_EXTENSION[extension.toLowerCase()] ?? null;
}

/** Returns `name` within the length limit and with an extension of `contentType`, which viewers rely on. */
export function fitFileName(name: string, contentType: UploadContentType): string {
  const currentExtension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  const extension =
    getContentTypeOfName(name) === contentType ? currentExtension : FILE_EXTENSIONS[contentType];
  const stem = name.slice(0, name.length - currentExtension.length);
  return stem.slice(0, MAX_FILE_NAME_LENGTH - extension.length).replace(/\p{Cs}$/u, '') + extension;
}
