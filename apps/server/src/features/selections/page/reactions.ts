import { ApiError } from '@realtor/domain/api/api-error';
import {
  isListingAvailable,
  MAX_REACTION_NOTE_LENGTH,
  reactionSchema,
} from '@realtor/domain/selections/selection';
import { createTextSchema } from '@realtor/domain/validation/field-schemas';
import { type } from 'arktype';
import type { Database } from '../../../database/database.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { createValidationError } from '../../../http/parse-input.ts';
import type { RateLimit } from '../../../http/rate-limiter.ts';
import { lockSelection } from '../selection-locks.ts';

export const REACTION_LIMIT_PER_LINK: RateLimit = { name: 'reaction', maxCount: 40, windowSeconds: 60 };

const reactionFormSchema = type({
  listingNumber: type('string.integer.parse').to('0 < number <= 2147483647'),
  /** The pressed button. Absent when only the note was sent, and `none` to clear the reaction. */
  'reaction?': reactionSchema.or("'none'"),
  // Browsers count a line break as one character for `maxlength`, but submit it as two.
  'note?': type('string').pipe((note) => note.replaceAll('\r\n', '\n')),
});
type ReactionForm = typeof reactionFormSchema.infer;

const noteSchema = createTextSchema(MAX_REACTION_NOTE_LENGTH);

/** A form that was not saved. The page shows it again, with the cause. */
export interface RejectedReaction extends ReactionForm {
  /** A key of `reactionErrors` in `CLIENT_MESSAGES`. */
  code: string;
}

export function parseReactionForm(body: unknown): ReactionForm {
  const form = reactionFormSchema(body);
  if (form instanceof type.errors) {
    throw createValidationError(form);
  }
  return form;
}

/** Returns null when the form was accepted. */
export async function submitReaction(
  { database, rateLimiter, getNow }: Dependencies,
  selectionId: string,
  form: ReactionForm,
): Promise<RejectedReaction | null> {
  try {
    await rateLimiter.consume(REACTION_LIMIT_PER_LINK, selectionId);
  } catch (error) {
    if (error instanceof ApiError) {
      return { ...form, code: error.code };
    }
    throw error;
  }
  const note = form.note === undefined ? undefined : noteSchema(form.note);
  if (note instanceof type.errors) {
    return { ...form, code: note.summary };
  }
  await database
    .transaction()
    .execute((transaction) => saveReaction(transaction, selectionId, { ...form, note }, getNow()));
  return null;
}

/** Ignores a revoked link and an unavailable listing: the page that follows shows either state. */
async function saveReaction(
  transaction: Database,
  selectionId: string,
  form: ReactionForm,
  now: Date,
): Promise<void> {
  const selection = await lockSelection(transaction, selectionId);
  const item = await transaction
    .selectFrom('selectionItems')
    .innerJoin('properties', 'properties.id', 'selectionItems.propertyId')
    .select(['propertyId', 'reaction', 'note', 'status'])
    .where('selectionId', '=', selectionId)
    .where('number', '=', form.listingNumber)
    .executeTakeFirst();
  if (selection.revokedAt !== null || !item || !isListingAvailable(item)) {
    return;
  }
  const reaction = form.reaction === 'none' ? null : (form.reaction ?? item.reaction);
  const note = form.note ?? item.note;
  if (reaction === item.reaction && note === item.note) {
    return;
  }
  // A reaction proves that the link arrived, even if the phone never reported the share.
  if (selection.sentAt === null) {
    await transaction
      .updateTable('selections')
      .set({ sentAt: selection.createdAt })
      .where('id', '=', selectionId)
      .execute();
  }
  await transaction
    .updateTable('selectionItems')
    .set({ reaction, note, reactedAt: now.toISOString() })
    .where('selectionId', '=', selectionId)
    .where('propertyId', '=', item.propertyId)
    .execute();
}
