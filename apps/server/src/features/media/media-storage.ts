import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

/** Slash-separated segments, none of which starts with a dot. */
const OBJECT_KEY_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

/** Files on the media volume, addressed by object key. */
export class MediaStorage {
  readonly #directory: string;

  constructor(directory: string) {
    this.#directory = directory;
  }

  getPath(objectKey: string): string {
    if (!OBJECT_KEY_PATTERN.test(objectKey)) {
      throw new Error(
        `objectKey ${JSON.stringify(objectKey)} is not a relative path inside the media directory`,
      );
    }
    return join(this.#directory, objectKey);
  }

  /** Flushes `content` to a temporary file and renames it, so a reader never sees a partial file. */
  async writeObject(objectKey: string, content: Buffer | Readable): Promise<void> {
    const path = this.getPath(objectKey);
    const temporaryPath = `${path}.${randomUUID()}.partial`;
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, path);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  async deleteObject(objectKey: string): Promise<void> {
    await rm(this.getPath(objectKey), { force: true });
  }
}
