import { moveItem } from '@realtor/domain/my-properties/move-item';
import type { UploadTarget } from '@realtor/domain/uploads/upload';
import { type } from 'arktype';
import { observable, runInAction } from 'mobx';
import type { SqliteDatabase } from '../adapters/sqlite.ts';
import { readValue, writeValue } from '../offline/key-values.ts';
import { getFileErrorCode } from './file-errors.ts';
import { type PickedFile, pickedFileSchema } from './picked-file.ts';
import { type SendDependencies, sendFile, type SentFile, sentFileSchema } from './send-file.ts';

const queuedUploadSchema = type({
  id: 'string',
  targetId: 'string',
  file: pickedFileSchema,
  /** A held file belongs to a record that is not saved yet. */
  status: "'held' | 'waiting' | 'uploading' | 'failed'",
  errorCode: 'string | null',
  /** Set once the server has the file, so that a retry only repeats the attaching. */
  sentFile: sentFileSchema.or('null'),
});
export type QueuedUpload = typeof queuedUploadSchema.infer;

export interface UploadQueueDependencies extends SendDependencies {
  database: SqliteDatabase;
  createId: () => string;
}

interface UploadQueueDefinition {
  storageKey: string;
  target: UploadTarget;
  /** Runs before each file is sent. */
  prepareTarget?: () => Promise<unknown>;
  /** Must be safe to repeat for the same `uploadId`. */
  attachFile: (targetId: string, sentFile: SentFile) => Promise<void>;
}

/** Uploads and attaches files one at a time, in order. It outlives screens, and its items survive a restart. */
export class UploadQueue {
  readonly #dependencies: UploadQueueDependencies;
  readonly #definition: UploadQueueDefinition;
  readonly #uploads = observable.box<QueuedUpload[]>([], { deep: false });
  readonly #progress = observable.box(0);
  /** The id of each queue item that was sent since the launch, by the id of its attached file. */
  readonly #queuedIds = new Map<string, string>();
  #current: { id: string; controller: AbortController } | null = null;
  #isClosed = false;

  constructor(dependencies: UploadQueueDependencies, definition: UploadQueueDefinition) {
    this.#dependencies = dependencies;
    this.#definition = definition;
  }

  /** The sent fraction of the file that has status `uploading`. */
  get progress(): number {
    return this.#progress.get();
  }

  /** An attached file takes its upload's id. Passing those that the screen shows keeps one from showing twice. */
  getUploads(targetId: string, attachedFiles: { id: string }[] = []): QueuedUpload[] {
    return this.#uploads
      .get()
      .filter((upload) => upload.targetId === targetId)
      .filter(({ sentFile }) => !attachedFiles.some(({ id }) => id === sentFile?.uploadId));
  }

  /** Returns the id that an attached file had in the queue, if any, so that a list can keep the item's key. */
  getQueuedId(attachedFileId: string): string | undefined {
    return this.#queuedIds.get(attachedFileId);
  }

  /** Reads the items of the previous launch, and marks the unfinished ones as failed. */
  async load(): Promise<void> {
    this.#isClosed = false;
    const { storageKey } = this.#definition;
    const uploads = await readValue(this.#dependencies.database, storageKey, queuedUploadSchema.array());
    runInAction(() => this.#uploads.set((uploads ?? []).map(failIfUnfinished)));
  }

  addFiles(targetId: string, files: PickedFile[], status: 'held' | 'waiting' = 'waiting'): Promise<void> {
    const { createId } = this.#dependencies;
    const added = files.map((file) => ({
      id: createId(),
      targetId,
      file,
      status,
      errorCode: null,
      sentFile: null,
    }));
    return this.#setUploads([...this.#uploads.get(), ...added]);
  }

  /** Starts held uploads, or retries failed ones. */
  startUploads(uploads: QueuedUpload[]): Promise<void> {
    return this.#updateUploads(uploads, { status: 'waiting', errorCode: null });
  }

  /** Retries the uploads that failed for lack of a connection. */
  async resumeUploads(): Promise<void> {
    const uploads = this.#uploads.get().filter(({ errorCode }) => errorCode === 'no_connection');
    if (uploads.length > 0) {
      await this.startUploads(uploads);
    }
  }

  moveUpload(upload: QueuedUpload, toIndex: number): Promise<void> {
    const otherUploads = this.#uploads.get().filter(({ targetId }) => targetId !== upload.targetId);
    return this.#setUploads([
      ...otherUploads,
      ...moveItem(this.getUploads(upload.targetId), upload, toIndex),
    ]);
  }

  removeUploads(uploads: QueuedUpload[]): Promise<void> {
    const ids = new Set(uploads.map(({ id }) => id));
    if (this.#current && ids.has(this.#current.id)) {
      this.#current.controller.abort();
    }
    return this.#setUploads(this.#uploads.get().filter(({ id }) => !ids.has(id)));
  }

  /** Stops all work, before the user's database closes. */
  close(): void {
    this.#isClosed = true;
    this.#current?.controller.abort();
  }

  #updateUploads(uploads: QueuedUpload[], changes: Partial<QueuedUpload>): Promise<void> {
    const ids = new Set(uploads.map(({ id }) => id));
    return this.#setUploads(
      this.#uploads.get().map((upload) => (ids.has(upload.id) ? { ...upload, ...changes } : upload)),
    );
  }

  async #setUploads(uploads: QueuedUpload[]): Promise<void> {
    if (this.#isClosed) {
      return;
    }
    runInAction(() => this.#uploads.set(uploads));
    const saving = writeValue(this.#dependencies.database, this.#definition.storageKey, uploads);
    void this.#runNextUpload();
    await saving;
  }

  async #runNextUpload(): Promise<void> {
    const upload = this.#uploads.get().find(({ status }) => status === 'waiting');
    if (!upload || this.#current || this.#isClosed) {
      return;
    }
    const controller = new AbortController();
    this.#current = { id: upload.id, controller };
    try {
      await this.#sendAndAttach(upload, controller);
    } catch (error) {
      const errorCode = getFileErrorCode(error);
      const expiry = errorCode === 'upload_not_found' ? { sentFile: null } : {};
      await this.#updateUploads([upload], { status: 'failed', errorCode, ...expiry });
    } finally {
      this.#current = null;
      void this.#runNextUpload();
    }
  }

  async #sendAndAttach(upload: QueuedUpload, controller: AbortController): Promise<void> {
    const { target, prepareTarget, attachFile } = this.#definition;
    const { targetId, file } = upload;
    const onProgress = (fraction: number): void => runInAction(() => this.#progress.set(fraction));
    onProgress(0);
    await this.#updateUploads([upload], { status: 'uploading' });
    await prepareTarget?.();

    const sentFile =
      upload.sentFile ??
      (await sendFile(this.#dependencies, file, { target, targetId, controller, onProgress }));
    this.#queuedIds.set(sentFile.uploadId, upload.id);
    await this.#updateUploads([upload], { sentFile });
    const isRemoved = !this.#uploads.get().some(({ id }) => id === upload.id);
    if (!isRemoved) {
      await attachFile(targetId, sentFile);
      await this.removeUploads([upload]);
    }
  }
}

function failIfUnfinished(upload: QueuedUpload): QueuedUpload {
  const isUnfinished = upload.status === 'waiting' || upload.status === 'uploading';
  return isUnfinished ? { ...upload, status: 'failed', errorCode: 'upload_interrupted' } : upload;
}
