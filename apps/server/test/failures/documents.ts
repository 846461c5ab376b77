import { readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { attachDocumentEndpoint } from '@realtor/domain/documents/endpoints';
import { createClientRequest } from '../factories/client-requests.ts';
import { createStaff } from '../factories/staff.ts';
import { signUpload } from '../factories/uploads.ts';
import type { Deployment } from './deployment.ts';

/** Signs the upload of a PDF for a new request. */
export async function prepareDocument({ api, mediaDirectory }: Deployment) {
  const agent = await createStaff(api);
  const { id: requestId } = await createClientRequest(api, { ownerId: agent.id });
  const { uploadId, objectKey, uploadUrl, downloadUrl } = await signUpload(api, agent, {
    target: 'client_request',
    targetId: requestId,
    contentType: 'application/pdf',
  });
  const path = join(mediaDirectory, objectKey);
  return {
    path,
    uploadUrl,
    downloadUrl,
    attach: () => api.callAs(agent, attachDocumentEndpoint, { requestId, uploadId, name: 'Contract.pdf' }),
    download: async () => Buffer.from(await (await fetch(downloadUrl)).arrayBuffer()),
    listFiles: () => readdir(dirname(path)),
  };
}
