import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

/** Returns the cache directory that holds the user's files, or one below it. Sign-out deletes it. */
export function getFileDirectory(...segments: string[]): Directory {
  return new Directory(Paths.cache, 'user-files', ...segments);
}

export function createUniqueDirectory(): Directory {
  const directory = getFileDirectory(randomUUID());
  directory.create({ intermediates: true });
  return directory;
}
