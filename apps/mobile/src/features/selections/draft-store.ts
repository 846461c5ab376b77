import type { Language } from '@realtor/domain/formats/language';
import { MAX_SELECTION_SIZE, type SelectedProperty } from '@realtor/domain/selections/selection';
import { observable, runInAction } from 'mobx';
import type { SqliteDatabase } from '../../adapters/sqlite.ts';
import { type Draft, draftSchema, EMPTY_DRAFT, hasProperty, isDraftEmpty, mergeDrafts } from './draft.ts';

/** A request's id, or null for the general draft. */
export type DraftId = string | null;

interface DraftStoreDependencies {
  database: SqliteDatabase;
  createId: () => string;
  onStorageError: (error: unknown) => void;
}

/** One user's unsent selections. A change shows at once and is written to SQLite in the background. */
export class DraftStore {
  readonly #dependencies: DraftStoreDependencies;
  readonly #drafts = observable.map<DraftId, Draft>([], { deep: false });
  readonly #unsavedIds = new Set<DraftId>();

  constructor(dependencies: DraftStoreDependencies) {
    this.#dependencies = dependencies;
  }

  async load(): Promise<void> {
    try {
      const rows = await this.#dependencies.database.query<{ id: DraftId; draft: string }>(
        'SELECT request_id AS id, draft FROM selection_drafts',
      );
      const drafts = new Map(rows.map(({ id, draft }) => [id, draftSchema.assert(JSON.parse(draft))]));
      runInAction(() => this.#drafts.merge(drafts));
    } catch (error) {
      this.#dependencies.onStorageError(error);
    }
  }

  getDraft(id: DraftId): Draft {
    return this.#drafts.get(id) ?? EMPTY_DRAFT;
  }

  /** Returns false, and changes nothing, when the draft is full. */
  addProperty(id: DraftId, property: SelectedProperty): boolean {
    const draft = this.getDraft(id);
    if (hasProperty(draft, property.id)) {
      return true;
    }
    if (draft.properties.length >= MAX_SELECTION_SIZE) {
      return false;
    }
    this.#setDraft(id, { ...draft, properties: [...draft.properties, property], selectionIds: {} });
    return true;
  }

  removeProperty(id: DraftId, propertyId: string): void {
    const draft = this.getDraft(id);
    const properties = draft.properties.filter((property) => property.id !== propertyId);
    this.#setDraft(id, { ...draft, properties, selectionIds: {} });
  }

  /** Updates the price, status and photo of the draft's listings that are among `currentProperties`. */
  refreshProperties(id: DraftId, currentProperties: SelectedProperty[]): void {
    const draft = this.getDraft(id);
    const properties = draft.properties.map(
      (property) => currentProperties.find((current) => current.id === property.id) ?? property,
    );
    this.#setDraft(id, { ...draft, properties });
  }

  setMessage(id: DraftId, message: string): void {
    this.#setDraft(id, { ...this.getDraft(id), message, selectionIds: {} });
  }

  moveDraft(sourceId: DraftId, targetId: DraftId): void {
    if (sourceId !== targetId) {
      this.#setDraft(targetId, mergeDrafts(this.getDraft(targetId), this.getDraft(sourceId)));
      this.clearDraft(sourceId);
    }
  }

  clearDraft(id: DraftId): void {
    this.#setDraft(id, EMPTY_DRAFT);
  }

  /** Returns the same selection id for `target` until the draft's content changes, across restarts too. */
  reserveSelectionId(id: DraftId, target: { language: Language; requestId: string | null }): string {
    const draft = this.getDraft(id);
    const key = `${target.requestId}:${target.language}`;
    const selectionId = draft.selectionIds[key] ?? this.#dependencies.createId();
    this.#setDraft(id, { ...draft, selectionIds: { ...draft.selectionIds, [key]: selectionId } });
    return selectionId;
  }

  releaseSelectionIds(id: DraftId): void {
    this.#setDraft(id, { ...this.getDraft(id), selectionIds: {} });
  }

  #setDraft(id: DraftId, draft: Draft): void {
    runInAction(() => this.#drafts.set(id, draft));
    this.#unsavedIds.add(id);
    this.#saveDrafts().catch(this.#dependencies.onStorageError);
  }

  /** Writes the latest content of every unsaved draft, so both sides of a move commit together. */
  #saveDrafts(): Promise<void> {
    return this.#dependencies.database.transaction(async (transaction) => {
      const drafts = [...this.#unsavedIds].map((id) => ({ id, draft: this.getDraft(id) }));
      for (const { id, draft } of drafts) {
        await transaction.query('DELETE FROM selection_drafts WHERE request_id IS ?', [id]);
        if (!isDraftEmpty(draft)) {
          await transaction.query('INSERT INTO selection_drafts VALUES (?, ?)', [id, JSON.stringify(draft)]);
        }
      }
      for (const { id, draft } of drafts) {
        if (draft === this.getDraft(id)) {
          this.#unsavedIds.delete(id);
        }
      }
    });
  }
}
