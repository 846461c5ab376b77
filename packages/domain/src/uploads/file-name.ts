import { createRequiredTextSchema } from '../validation/field-schemas.ts';
import { FILE_EXTENSIONS, MAX_FILE_NAME_LENGTH, type UploadContentType } from './upload.ts';

const UNSAFE_CHARACTER_PATTERN = /[/\\\p{Cc}]/gu;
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
  const hasExtension = getContentTypeOfName(name) === contentType;
  const fullName = hasExtension ? name : name.replace(EXTENSION_PATTERN, '') + FILE_EXTENSIONS[contentType];
  return shortenFileName(fullName, MAX_FILE_NAME_LENGTH);
}

/** Cuts the part before the extension, without splitting a surrogate pair. */
export function shortenFileName(name: string, maxLength: number): string {
  const extension = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  const stem = name.slice(0, Math.min(name.length, maxLength) - extension.length);
  return stem.replace(/[\ud800-\udbff]$/, '') + extension;
}
