import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { fileNameSchema } from '../uploads/file-name.ts';
import { emptySchema, idSchema } from '../validation/field-schemas.ts';

const documentPathSchema = type({ requestId: idSchema, documentId: idSchema, '+': 'reject' });

export const attachDocumentEndpoint = {
  method: 'POST',
  path: '/requests/:requestId/documents',
  summary: "Attach an uploaded file to a request; the document takes the upload's id",
  input: type({ requestId: idSchema, uploadId: idSchema, name: fileNameSchema, '+': 'reject' }),
  output: emptySchema,
} satisfies Endpoint;

export const getDocumentUrlEndpoint = {
  method: 'GET',
  path: '/requests/:requestId/documents/:documentId/url',
  summary: 'Get a short-lived URL that downloads a document under its name',
  input: documentPathSchema,
  output: type({ downloadUrl: 'string' }),
} satisfies Endpoint;

export const deleteDocumentEndpoint = {
  method: 'DELETE',
  path: '/requests/:requestId/documents/:documentId',
  summary: 'Delete a document',
  input: documentPathSchema,
  output: emptySchema,
} satisfies Endpoint;
