import { ApiError, createNotFoundError } from '@realtor/domain/api/api-error';
import type { Database } from '../../database/database.ts';

/** Throws unless `userId` owns the property, and serializes writes to it until the transaction ends. */
export async function lockOwnProperty(
  transaction: Database,
  userId: string,
  propertyId: string,
): Promise<void> {
  const property = await transaction
    .selectFrom('properties')
    .select('ownerId')
    .where('id', '=', propertyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Property', propertyId));
  if (property.ownerId !== userId) {
    throw new ApiError(403, 'not_owner', `Only its owner can change property ${propertyId}`);
  }
}

/** Throws 404 unless the property exists, and keeps it unchanged while another record is linked to it. */
export async function lockLinkedProperty(transaction: Database, propertyId: string): Promise<void> {
  await transaction
    .selectFrom('properties')
    .select('id')
    .where('id', '=', propertyId)
    .forShare()
    .executeTakeFirstOrThrow(() => createNotFoundError('Property', propertyId));
}
