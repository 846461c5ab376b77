import { signUploadEndpoint } from '@realtor/domain/uploads/endpoints';
import pLimit from 'p-limit';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import type { SignedObjectRequest } from '../media/routes.ts';
import { receiveUpload } from './receive-upload.ts';
import { signUpload } from './sign-upload.ts';

/** Decoding a large image holds a thread of libuv's pool and hundreds of megabytes for seconds. */
const MAX_CONCURRENT_CHECK_COUNT = 2;

export async function registerUploadRoutes(router: Router, dependencies: Dependencies): Promise<void> {
  router.addRoute(signUploadEndpoint, ({ user, input }) => signUpload(dependencies, user, input));

  const limitChecks = pLimit(MAX_CONCURRENT_CHECK_COUNT);
  await router.server.register(async (scope) => {
    // Leaves the body unread in this scope, so that the handler can stream it.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));

    scope.put<SignedObjectRequest>('/media/*', async (request, reply) => {
      const objectKey = request.params['*'];
      dependencies.urlSigner.verifyUrl('PUT', objectKey, request.query);
      await receiveUpload(dependencies, objectKey, request.raw, limitChecks);
      return reply.status(204).send();
    });
  });
}
