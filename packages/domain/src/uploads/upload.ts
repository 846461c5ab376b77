import { type } from 'arktype';

export const MAX_UPLOAD_MEGABYTES = 20;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
export const MAX_FILE_NAME_LENGTH = 200;

export const UPLOAD_CONTENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export const uploadContentTypeSchema = type.enumerated(...UPLOAD_CONTENT_TYPES);
export type UploadContentType = typeof uploadContentTypeSchema.infer;

export const FILE_EXTENSIONS: Record<UploadContentType, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
};

/** The kind of record that a file is uploaded for. */
export const uploadTargetSchema = type("'property' | 'client_request' | 'internal_request'");
export type UploadTarget = typeof uploadTargetSchema.infer;
