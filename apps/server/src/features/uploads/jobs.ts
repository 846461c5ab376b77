import type { Dependencies } from '../../dependencies.ts';
import type { Job } from '../../jobs/job-queue.ts';
import { deleteImage } from '../media/stored-images.ts';
import { getUncheckedKey } from './object-keys.ts';

const UNATTACHED_UPLOAD_LIFETIME_MS = 24 * 3_600_000;
const DELETE_BATCH_SIZE = 500;

export const deleteUnusedFilesJob: Job = {
  name: 'delete-unused-files',
  schedule: '*/15 * * * *',
  retryLimit: 0,
  run: async (dependencies) => {
    await discardExpiredUploads(dependencies);
    let deletedCount: number;
    do {
      deletedCount = await deleteDiscardedObjects(dependencies);
    } while (deletedCount === DELETE_BATCH_SIZE);
  },
};

export const uploadJobs: Job[] = [deleteUnusedFilesJob];

async function discardExpiredUploads({ database, getNow }: Dependencies): Promise<void> {
  const cutoff = new Date(getNow().getTime() - UNATTACHED_UPLOAD_LIFETIME_MS).toISOString();
  await database
    .with('expired', (query) =>
      query.deleteFrom('uploads').where('createdAt', '<', cutoff).returning('objectKey'),
    )
    .insertInto('discardedObjects')
    .columns(['objectKey'])
    .expression((builder) => builder.selectFrom('expired').select('objectKey'))
    .execute();
}

/** Deletes one batch and returns its size. Each file goes before its row, so an interrupted run leaks nothing. */
async function deleteDiscardedObjects({ database, mediaStorage }: Dependencies): Promise<number> {
  const objects = await database
    .selectFrom('discardedObjects')
    .selectAll()
    .limit(DELETE_BATCH_SIZE)
    .execute();
  for (const { objectKey } of objects) {
    // For a key without a card-size copy, this deletes just the one file.
    await deleteImage(mediaStorage, objectKey);
    await mediaStorage.deleteObject(getUncheckedKey(objectKey));
    await database.deleteFrom('discardedObjects').where('objectKey', '=', objectKey).execute();
  }
  return objects.length;
}
