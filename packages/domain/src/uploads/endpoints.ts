import { type } from 'arktype';
import type { Endpoint } from '../api/endpoint.ts';
import { idSchema } from '../validation/field-schemas.ts';
import { uploadContentTypeSchema, uploadTargetSchema } from './upload.ts';

export const signUploadEndpoint = {
  method: 'POST',
  path: '/media/sign',
  summary: 'Get short-lived URLs to PUT one file and to GET it afterwards',
  input: type({
    target: uploadTargetSchema,
    targetId: idSchema,
    contentType: uploadContentTypeSchema,
    '+': 'reject',
  }),
  output: type({ uploadId: 'string', objectKey: 'string', uploadUrl: 'string', downloadUrl: 'string' }),
} satisfies Endpoint;
