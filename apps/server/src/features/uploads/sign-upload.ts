import { randomUUID } from 'node:crypto';
import { ApiError } from '@realtor/domain/api/api-error';
import type { Output, ParsedInput } from '@realtor/domain/api/endpoint';
import type { signUploadEndpoint } from '@realtor/domain/uploads/endpoints';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import type { AuthenticatedUser } from '../auth/authenticate.ts';
import { lockEditableRequest } from '../client-requests/request-access.ts';
import { FILE_URL_LIFETIME_SECONDS } from '../media/url-signer.ts';
import { lockOwnProperty } from '../properties/property-locks.ts';
import { createObjectKey } from './object-keys.ts';

type SignInput = ParsedInput<typeof signUploadEndpoint>;

const SIGN_RATE_LIMIT: RateLimit = { name: 'sign-upload', maxCount: 600, windowSeconds: 3600 };

export async function signUpload(
  { database, getNow, rateLimiter, urlSigner }: Dependencies,
  user: AuthenticatedUser,
  input: SignInput,
): Promise<Output<typeof signUploadEndpoint>> {
  await rateLimiter.consume(SIGN_RATE_LIMIT, user.id);
  await assertTargetWritable(database, user, input);

  const upload = { ...input, id: randomUUID() };
  const objectKey = createObjectKey(upload);
  await database
    .insertInto('uploads')
    .values({ ...upload, objectKey, uploaderId: user.id, createdAt: getNow().toISOString() })
    .execute();
  return {
    uploadId: upload.id,
    objectKey,
    uploadUrl: urlSigner.signUrl('PUT', objectKey, FILE_URL_LIFETIME_SECONDS),
    downloadUrl: urlSigner.signUrl('GET', objectKey, FILE_URL_LIFETIME_SECONDS),
  };
}

/** An internal request may not exist yet when its file is uploaded, so it is checked only on attaching. */
async function assertTargetWritable(
  database: Database,
  user: AuthenticatedUser,
  input: SignInput,
): Promise<void> {
  if (input.target === 'client_request') {
    await lockEditableRequest(database, user, input.targetId);
  }
  if (input.target === 'property') {
    await lockOwnProperty(database, user.id, input.targetId);
    if (input.contentType === 'application/pdf') {
      throw new ApiError(415, 'unsupported_file_type', 'A property takes only image/jpeg and image/png');
    }
  }
}
