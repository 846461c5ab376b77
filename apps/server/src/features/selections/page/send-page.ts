import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Language } from '@realtor/domain/formats/language';
import { redactContacts } from '@realtor/domain/selections/redact-contacts';
import { MAX_REACTION_NOTE_LENGTH } from '@realtor/domain/selections/selection';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { renderTemplate } from '../../../templates/render-template.ts';
import { CLIENT_MESSAGES } from '../client-messages.ts';
import type { PublicSelection } from '../public-selection.ts';
import { createSelectionView } from '../selection-view.ts';
import type { RejectedReaction } from './reactions.ts';

type NoticeName = keyof (typeof CLIENT_MESSAGES)['en']['notices'];

const STYLESHEET = ['page.css', 'listing.css', 'gallery.css']
  .map((fileName) => readFileSync(join(import.meta.dirname, fileName), 'utf8'))
  .join('');

/** The URL is the secret, so it must reach no cache, search index or other site. `https:` is for avatars. */
const PAGE_HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
  'content-security-policy':
    "default-src 'none'; img-src 'self' data: https:; font-src 'self'; style-src 'unsafe-inline'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
};

export function sendSelectionPage(
  reply: FastifyReply,
  selection: PublicSelection,
  publicUrl: string,
  rejection?: RejectedReaction,
): FastifyReply {
  if (selection.revokedAt !== null) {
    return sendNoticePage(reply.status(410), 'revoked', selection.language);
  }
  const view = createSelectionView(selection);
  return sendPage(reply, 'selection.eta', {
    ...view,
    listings: view.listings.map((listing) => ({
      ...listing,
      description: redactContacts(listing.description),
      rejection: rejection?.listingNumber === listing.number ? rejection : null,
    })),
    publicUrl,
    maxNoteLength: MAX_REACTION_NOTE_LENGTH,
  });
}

export function sendNoticePage(reply: FastifyReply, name: NoticeName, language: Language): FastifyReply {
  return sendPage(reply, 'notice.eta', { ...CLIENT_MESSAGES[language].notices[name], language });
}

/** For pages that have no sender to take the language from. */
export function getBrowserLanguage(request: FastifyRequest): Language {
  return request.headers['accept-language']?.startsWith('ru') ? 'ru' : 'en';
}

function sendPage(reply: FastifyReply, templateName: string, data: object): FastifyReply {
  const html = renderTemplate(`features/selections/page/${templateName}`, {
    ...data,
    stylesheet: STYLESHEET,
  });
  return reply.headers(PAGE_HEADERS).type('text/html; charset=utf-8').send(html);
}
