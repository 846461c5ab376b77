import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { sendObject } from './send-object.ts';
import type { SignedQuery } from './url-signer.ts';

export interface SignedObjectRequest {
  Params: { '*': string };
  Querystring: SignedQuery;
}

export function registerMediaRoutes(router: Router, { mediaStorage, urlSigner }: Dependencies): void {
  router.server.get<SignedObjectRequest>('/media/*', async (request, reply) => {
    const objectKey = request.params['*'];
    urlSigner.verifyUrl('GET', objectKey, request.query);
    if (typeof request.query.name === 'string') {
      reply.header('content-disposition', formatContentDisposition(request.query.name));
    }
    return sendObject(reply, mediaStorage, objectKey);
  });
}

/** RFC 8187 also escapes four characters that `encodeURIComponent` leaves. */
function formatContentDisposition(fileName: string): string {
  const encodedName = encodeURIComponent(fileName).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename*=UTF-8''${encodedName}`;
}
