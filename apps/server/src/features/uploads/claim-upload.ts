import { ApiError } from '@realtor/domain/api/api-error';
import type { UploadTarget } from '@realtor/domain/uploads/upload';
import type { NotNull, Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Uploads } from '../../database/generated-types.ts';

interface UploadClaim {
  id: string;
  uploaderId: string;
  target: UploadTarget;
  targetId: string;
}

/**
 * Takes over a checked and stored file, once. The caller saves its `objectKey` in the same transaction,
 * in a table with the `discard_object` trigger.
 */
export async function claimUpload(
  transaction: Database,
  claim: UploadClaim,
): Promise<Selectable<Uploads> & { size: number }> {
  const upload = await transaction
    .deleteFrom('uploads')
    .where((builder) => builder.and(claim))
    .where('size', 'is not', null)
    .returningAll()
    .$narrowType<{ size: NotNull }>()
    .executeTakeFirst();
  if (!upload) {
    throw new ApiError(
      422,
      'upload_not_found',
      `Upload ${claim.id} is not a finished, unattached upload of the caller for ${claim.target} ${claim.targetId}`,
    );
  }
  return upload;
}
