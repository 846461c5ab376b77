import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { sendObject } from './send-object.ts';

interface SignedObjectRequest {
  Params: { '*': string };
  Querystring: { expires?: unknown; signature?: unknown };
}

export function registerMediaRoutes(router: Router, { mediaStorage, urlSigner }: Dependencies): void {
  router.server.get<SignedObjectRequest>('/media/*', async (request, reply) => {
    const objectKey = request.params['*'];
    urlSigner.verifyUrl('GET', objectKey, request.query);
    return sendObject(reply, mediaStorage, objectKey);
  });
}
