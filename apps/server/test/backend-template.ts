import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase } from '../dev/databases.ts';
import { createMigratedDatabase } from './throwaway-databases.ts';

/** A database that test backends clone, and the media directory that they share. */
export interface BackendTemplate {
  databaseUrl: string;
  mediaDirectory: string;
}

export async function createEmptyTemplate(): Promise<BackendTemplate> {
  return {
    databaseUrl: await createMigratedDatabase(),
    mediaDirectory: await mkdtemp(join(tmpdir(), 'realtor-media-')),
  };
}

export async function deleteTemplate({ databaseUrl, mediaDirectory }: BackendTemplate): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true, force: true });
}
