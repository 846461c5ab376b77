import { ApiError, createDuplicateIdError } from '@realtor/domain/api/api-error';
import type { ParsedInput } from '@realtor/domain/api/endpoint';
import type { addInternalCommentEndpoint } from '@realtor/domain/internal-requests/endpoints';
import { MAX_INTERNAL_COMMENT_COUNT } from '@realtor/domain/internal-requests/internal-request';
import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { countRows } from '../../database/count-rows.ts';
import type { Database } from '../../database/database.ts';
import { lockInternalRequest } from './access.ts';

export async function addInternalComment(
  transaction: Database,
  user: StaffMember,
  comment: ParsedInput<typeof addInternalCommentEndpoint>,
  now: Date,
): Promise<void> {
  const { id, internalRequestId } = comment;
  await lockInternalRequest(transaction, user, internalRequestId);
  const commentCount = await countRows(
    transaction.selectFrom('internalRequestComments').where('internalRequestId', '=', internalRequestId),
  );
  if (commentCount >= MAX_INTERNAL_COMMENT_COUNT) {
    throw new ApiError(
      409,
      'too_many_comments',
      `Internal request ${internalRequestId} has the maximum of ${MAX_INTERNAL_COMMENT_COUNT} comments`,
    );
  }
  await transaction
    .insertInto('internalRequestComments')
    .values({ ...comment, authorId: user.id, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createDuplicateIdError('Comment', id));
}
