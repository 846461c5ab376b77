import { type } from 'arktype';
import { createContext } from 'react';
import type { FilePickerAdapter } from '../adapters/file-picker.ts';
import type { SqliteDatabase } from '../adapters/sqlite.ts';
import { readValue, writeValue } from '../offline/key-values.ts';
import { useRequiredContext } from '../required-context.ts';
import type { UploadQueue } from './upload-queue.ts';

const PICK_DESTINATION_KEY = 'pick-destination';

const pickDestinationSchema = type({
  queueName: "'photo' | 'plan' | 'document'",
  targetId: 'string',
  status: "'held' | 'waiting'",
});
export type PickDestination = typeof pickDestinationSchema.infer;
export type UploadQueues = Record<PickDestination['queueName'], UploadQueue>;

export const UploadQueuesContext = createContext<UploadQueues | null>(null);

export function useUploadQueues(): UploadQueues {
  return useRequiredContext(UploadQueuesContext, 'UploadQueuesContext');
}

/** Android may destroy the app while a picker is open, so the picker's purpose is stored before it opens. */
export function savePickDestination(
  database: SqliteDatabase,
  destination: PickDestination | null,
): Promise<void> {
  return writeValue(database, PICK_DESTINATION_KEY, destination);
}

/** Loads the queues, and adds the images that were picked while the app was destroyed. */
export async function restoreUploadQueues(
  queues: UploadQueues,
  database: SqliteDatabase,
  filePicker: FilePickerAdapter,
): Promise<void> {
  await Promise.all(Object.values(queues).map((queue) => queue.load()));
  const images = await filePicker.recoverImages();
  if (images.length === 0) {
    return;
  }
  const destination = await readValue(database, PICK_DESTINATION_KEY, pickDestinationSchema.or('null'));
  if (destination) {
    const files = images.map((image) => ({ ...image, source: 'library' as const }));
    await queues[destination.queueName].addFiles(destination.targetId, files, destination.status);
  }
}
