import { ApiError, errorBodySchema } from '@realtor/domain/api/api-error';
import { signUploadEndpoint } from '@realtor/domain/uploads/endpoints';
import type { UploadTarget } from '@realtor/domain/uploads/upload';
import { type } from 'arktype';
import type { ImageResizerAdapter } from '../adapters/image-resizer.ts';
import type { MediaStore } from '../adapters/media-store.ts';
import type { ApiClient } from '../api/api-client.ts';
import { ConnectionError } from '../api/failures.ts';
import type { PickedFile } from './picked-file.ts';
import { type PreparedFile, prepareFile } from './prepare-file.ts';
import { runTransfer } from './run-transfer.ts';

export interface SendDependencies {
  api: Pick<ApiClient, 'call'>;
  imageResizer: ImageResizerAdapter;
  mediaStore: MediaStore;
}

interface SendOptions {
  target: UploadTarget;
  targetId: string;
  controller: AbortController;
  onProgress: (fraction: number) => void;
}

/** A file that the server holds, ready to be attached. */
export const sentFileSchema = type({ uploadId: 'string', name: 'string' });
export type SentFile = typeof sentFileSchema.infer;

const errorTextSchema = type('string.json.parse').to(errorBodySchema);

/** Prepares and uploads `pickedFile`. After a 403 it tries once more with a fresh URL. */
export async function sendFile(
  dependencies: SendDependencies,
  pickedFile: PickedFile,
  options: SendOptions,
): Promise<SentFile> {
  const file = await prepareFile(dependencies.imageResizer, pickedFile, options.target);
  let reply = await signAndUpload(dependencies, file, options);
  if (reply.status === 403) {
    reply = await signAndUpload(dependencies, file, options);
  }
  if (reply.status !== 204) {
    throw createReplyError(reply);
  }
  return { uploadId: reply.uploadId, name: file.name };
}

async function signAndUpload(
  { api, mediaStore }: SendDependencies,
  { uri, contentType }: PreparedFile,
  { target, targetId, controller, onProgress }: SendOptions,
): Promise<{ uploadId: string; status: number; body: string }> {
  const { uploadId, uploadUrl } = await api.call(signUploadEndpoint, { target, targetId, contentType });
  const { status, body } = await runTransfer(controller, (restartTimeout) =>
    mediaStore.uploadFile({
      uri,
      contentType,
      url: uploadUrl,
      signal: controller.signal,
      onProgress: (fraction) => {
        restartTimeout();
        onProgress(fraction);
      },
    }),
  );
  return { uploadId, status, body };
}

function createReplyError({ status, body }: { status: number; body: string }): Error {
  const errorBody = errorTextSchema(body);
  return errorBody instanceof type.errors
    ? new ConnectionError(`The upload got status ${status} without an API body`)
    : new ApiError(status, errorBody.code, errorBody.message);
}
