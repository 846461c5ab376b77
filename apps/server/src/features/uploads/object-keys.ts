import { FILE_EXTENSIONS, type UploadContentType, type UploadTarget } from '@realtor/domain/uploads/upload';
import { createPropertyImageKey } from '../media/stored-images.ts';

interface UploadIdentity {
  id: string;
  target: UploadTarget;
  targetId: string;
  contentType: UploadContentType;
}

export function createObjectKey({ id, target, targetId, contentType }: UploadIdentity): string {
  switch (target) {
    case 'property':
      return createPropertyImageKey(targetId, id);
    case 'client_request':
      return `requests/${targetId}/docs/${id}${FILE_EXTENSIONS[contentType]}`;
    case 'internal_request':
      return `internal-requests/${targetId}/${id}${FILE_EXTENSIONS[contentType]}`;
  }
}

/** Returns the key under which the body of a PUT waits for its checks. No URL is ever signed for it. */
export function getUncheckedKey(objectKey: string): string {
  return `${objectKey}.unchecked`;
}
