import { randomUUID } from 'node:crypto';
import { access, glob, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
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

  /**
   * Throws when the media directory is missing. It is never created here: its volume may be unmounted,
   * and mounting would hide the files written meanwhile.
   */
  async assertAvailable(): Promise<void> {
    await access(this.#directory);
  }

  /** Creates the directories above `objectKey`, and returns its path. */
  async preparePath(objectKey: string): Promise<string> {
    const path = this.getPath(objectKey);
    await this.assertAvailable();
    await mkdir(dirname(path), { recursive: true });
    return path;
  }

  /** Flushes `content` to a temporary file and renames it, so a reader never sees a partial file. */
  async writeObject(objectKey: string, content: Buffer | Readable): Promise<void> {
    const path = await this.preparePath(objectKey);
    const temporaryPath = `${path}.${randomUUID()}.partial`;
    try {
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, path);
    } finally {
      await rm(temporaryPath, { force: true });
    }
    await flushDirectory(dirname(path));
  }

  /** Also deletes the temporary files of a process that was killed while it wrote `objectKey`. */
  async deleteObject(objectKey: string): Promise<void> {
    await this.assertAvailable();
    await rm(this.getPath(objectKey), { force: true });
    for await (const temporaryKey of glob(`${objectKey}.*.partial`, { cwd: this.#directory })) {
      await rm(join(this.#directory, temporaryKey), { force: true });
    }
  }
}

/** Makes a rename inside `path` survive a power loss. Windows cannot flush a directory. */
async function flushDirectory(path: string): Promise<void> {
  if (process.platform !== 'win32') {
    const directory = await open(path);
    await directory.sync().finally(() => directory.close());
  }
}
