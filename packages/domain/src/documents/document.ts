import { type } from 'arktype';
import { staffSummarySchema } from '../staff/staff-summary.ts';
import { uploadContentTypeSchema } from '../uploads/upload.ts';

export const MAX_DOCUMENT_COUNT = 100;

export const requestDocumentSchema = type({
  id: 'string',
  name: 'string',
  mime: uploadContentTypeSchema,
  /** In bytes. */
  size: 'number',
  uploader: staffSummarySchema,
  createdAt: 'string',
});
export type RequestDocument = typeof requestDocumentSchema.infer;
