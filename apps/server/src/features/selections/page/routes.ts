import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../../dependencies.ts';
import { toApiError } from '../../../http/error-handlers.ts';
import { sendObject } from '../../media/send-object.ts';
import { getPublicSelection } from '../public-selection.ts';
import { getPagePath } from '../selection-links.ts';
import { getListingAnchor } from '../selection-view.ts';
import { getSelectionImageKey, type ImageParameters } from './images.ts';
import { parseReactionForm, submitReaction } from './reactions.ts';
import { getBrowserLanguage, sendNoticePage, sendSelectionPage } from './send-page.ts';

const FONT_WEIGHTS = [400, 600, 700];
const MAX_FORM_BYTES = 32 * 1024;

/** Serves the client's page. `scope` is encapsulated, so the form parser and HTML errors apply only here. */
export async function registerSelectionPage(
  scope: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  const { database, configuration, mediaStorage } = dependencies;
  await scope.register(formBody, { bodyLimit: MAX_FORM_BYTES });

  scope.setNotFoundHandler((request, reply) =>
    sendNoticePage(reply.status(404), 'unknown', getBrowserLanguage(request)),
  );
  scope.setErrorHandler((error: Error, request, reply) => {
    const { status } = toApiError(error);
    if (status >= 500) {
      request.log.error({ err: error }, 'Selection page failed');
    }
    return sendNoticePage(
      reply.status(status),
      status === 404 ? 'unknown' : 'failed',
      getBrowserLanguage(request),
    );
  });

  scope.get<{ Params: { token: string } }>('/:token', async (request, reply) => {
    const selection = await getPublicSelection(database, request.params.token);
    return sendSelectionPage(reply, selection, configuration.publicUrl);
  });

  scope.post<{ Params: { token: string } }>('/:token', async (request, reply) => {
    const selection = await getPublicSelection(database, request.params.token);
    const form = parseReactionForm(request.body);
    const rejection = await submitReaction(dependencies, selection.id, form);
    if (rejection) {
      reply.status(rejection.code === 'rate_limited' ? 429 : 400);
      return sendSelectionPage(reply, selection, configuration.publicUrl, rejection);
    }
    return reply.redirect(`${getPagePath(selection.token)}#${getListingAnchor(form.listingNumber)}`, 303);
  });

  scope.get<{ Params: ImageParameters }>('/:token/images/:mediaId/:size.jpg', async (request, reply) =>
    sendObject(reply, mediaStorage, await getSelectionImageKey(database, request.params)),
  );

  for (const weight of FONT_WEIGHTS) {
    const font = readFileSync(join(import.meta.dirname, 'fonts', `inter-${weight}.woff2`));
    scope.get(`/fonts/inter-${weight}.woff2`, (_request, reply) =>
      reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font),
    );
  }
}
