import { ApiError } from '@realtor/domain/api/api-error';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import type { Updateable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Selections } from '../../database/generated-types.ts';
import { retryUntilStored } from '../../database/transient-failures.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { lockEditableRequest } from '../client-requests/request-access.ts';
import { getPublicSelection } from './public-selection.ts';
import { assertNotRevoked, lockOwnSelection, lockSelection } from './selection-locks.ts';
import { createSelectionMail } from './selection-mail.ts';

export const MAIL_LIMIT_PER_AGENT: RateLimit = { name: 'selection-mail', maxCount: 100, windowSeconds: 3600 };

/** Longer than an SMTP session in which every step takes almost the whole socket timeout. */
export const MAIL_LEASE_MS = 2 * 60_000;

/**
 * Sends a selection to its request's client, unless it has been e-mailed already.
 * A lease excludes concurrent calls, so that a slow SMTP server holds no lock and no database connection.
 */
export async function emailSelection(
  dependencies: Dependencies,
  user: StaffMember,
  selectionId: string,
): Promise<void> {
  const { database, configuration, getNow, logger, mailer, rateLimiter } = dependencies;
  await rateLimiter.consume(MAIL_LIMIT_PER_AGENT, user.id);
  const lease = await database
    .transaction()
    .execute((transaction) => acquireLease(transaction, user, selectionId, getNow()));
  if (lease === null) {
    return;
  }
  const mail = createSelectionMail(lease.recipient, lease.selection, configuration.publicUrl);
  try {
    await mailer.send(mail);
  } catch (error) {
    logger.warn({ err: error }, 'Selection e-mail failed');
    await releaseLease(database, selectionId, {});
    throw createMailError(error);
  }
  const sentAt = getNow().toISOString();
  await retryUntilStored(() => releaseLease(database, selectionId, { channel: 'email', sentAt }));
}

/** Returns what to send and to whom, or null when the e-mail has been sent. */
async function acquireLease(transaction: Database, user: StaffMember, selectionId: string, now: Date) {
  const selection = await lockOwnSelection(transaction, user, selectionId);
  if (selection.channel === 'email' && selection.sentAt !== null) {
    return null;
  }
  assertNotRevoked(selection);
  if (selection.mailLeaseExpiresAt !== null && new Date(selection.mailLeaseExpiresAt) > now) {
    throw new ApiError(409, 'mail_in_progress', `Selection ${selectionId} is being e-mailed by another call`);
  }
  const request = selection.requestId
    ? await lockEditableRequest(transaction, user, selection.requestId)
    : null;
  if (!request?.clientEmail) {
    throw new ApiError(
      422,
      'client_email_missing',
      `Selection ${selectionId} has no request with a clientEmail`,
    );
  }
  await transaction
    .updateTable('selections')
    .set({ mailLeaseExpiresAt: new Date(now.getTime() + MAIL_LEASE_MS).toISOString() })
    .where('id', '=', selectionId)
    .execute();
  return {
    recipient: request.clientEmail,
    selection: await getPublicSelection(transaction, selection.token),
  };
}

function releaseLease(
  database: Database,
  selectionId: string,
  changes: Updateable<Selections>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockSelection(transaction, selectionId);
    await transaction
      .updateTable('selections')
      .set({ ...changes, mailLeaseExpiresAt: null })
      .where('id', '=', selectionId)
      .execute();
  });
}

/** Status 424, because the app retries 502 to 504 by itself and the agent must see the cause. */
function createMailError(error: unknown): ApiError {
  const isSmtpReply = error instanceof Error && 'responseCode' in error;
  if (!isSmtpReply) {
    return new ApiError(424, 'mail_unavailable', 'The SMTP server is unreachable or timed out');
  }
  const responseCode = Number(error.responseCode);
  if (responseCode < 500) {
    return new ApiError(424, 'mail_deferred', `The SMTP server deferred the message with ${responseCode}`);
  }
  return 'command' in error && error.command === 'RCPT TO'
    ? new ApiError(424, 'mail_recipient_refused', `The SMTP server refused clientEmail with ${responseCode}`)
    : new ApiError(424, 'mail_refused', `The SMTP server refused the message with ${responseCode}`);
}
