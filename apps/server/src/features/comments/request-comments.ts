import type { Comment } from '@realtor/domain/comments/comment';
import { type Expression, expressionBuilder, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { DB } from '../../database/generated-types.ts';
import { selectStaffSummary } from '../staff/select-staff-summary.ts';

/** A JSON subquery for the comments of one client request, oldest first. */
export function selectRequestComments(requestId: Expression<string>): RawBuilder<Comment[]> {
  return jsonArrayFrom(
    expressionBuilder<DB>()
      .selectFrom('requestComments')
      .select(['requestComments.id', 'requestComments.text', 'requestComments.createdAt'])
      .select((builder) => selectStaffSummary(builder.ref('requestComments.authorId')).as('author'))
      .where('requestComments.requestId', '=', requestId)
      .orderBy('requestComments.createdAt')
      .orderBy('requestComments.id'),
  );
}
