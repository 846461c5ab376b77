import { observable, runInAction } from 'mobx';
import type { SqliteDatabase } from '../adapters/sqlite.ts';

interface CommentDraftStoreDependencies {
  database: SqliteDatabase;
  onStorageError: (error: unknown) => void;
}

/**
 * One user's unsent comments. A `threadId` is the id of a client request, an internal request or an article.
 * A change shows at once and is written to SQLite in the background.
 */
export class CommentDraftStore {
  readonly #dependencies: CommentDraftStoreDependencies;
  readonly #drafts = observable.map<string, string>();

  constructor(dependencies: CommentDraftStoreDependencies) {
    this.#dependencies = dependencies;
  }

  /** A draft that was set before the read finished is newer than the stored one, and stays. */
  async load(): Promise<void> {
    try {
      const rows = await this.#dependencies.database.query<{ threadId: string; text: string }>(
        'SELECT thread_id AS threadId, text FROM comment_drafts',
      );
      runInAction(() => {
        for (const { threadId, text } of rows) {
          this.#drafts.set(threadId, this.#drafts.get(threadId) ?? text);
        }
      });
    } catch (error) {
      this.#dependencies.onStorageError(error);
    }
  }

  getDraft(threadId: string): string {
    return this.#drafts.get(threadId) ?? '';
  }

  setDraft(threadId: string, text: string): void {
    runInAction(() => this.#drafts.set(threadId, text));
    this.#saveDraft(threadId, text).catch(this.#dependencies.onStorageError);
  }

  /** Removes `sentText` from the draft, and keeps whatever was typed while it was being sent. */
  removeSentText(threadId: string, sentText: string): void {
    this.setDraft(threadId, this.getDraft(threadId).replace(sentText, '').trimStart());
  }

  #saveDraft(threadId: string, text: string): Promise<void> {
    return this.#dependencies.database.transaction(async (transaction) => {
      if (text.trim() === '') {
        await transaction.query('DELETE FROM comment_drafts WHERE thread_id = ?', [threadId]);
      } else {
        await transaction.query('INSERT OR REPLACE INTO comment_drafts VALUES (?, ?)', [threadId, text]);
      }
    });
  }
}
