import type { RecordId, SyncedRecord } from '@realtor/domain/sync/collection';
import { reaction } from 'mobx';
import { createContext, useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../required-context.ts';
import type { CollectionDefinition, ListEntry, Mutation } from './collection-definition.ts';
import type { RecordView } from './collection-store.ts';
import { getSyncState, type SyncState } from './mutation-queue.ts';
import type { OfflineStore } from './offline-store.ts';

// These hooks subscribe by themselves, so their callers need no `observer`.

/** `unavailable`: the phone has never downloaded the collection, and cannot now. */
export type CacheStatus = 'loading' | 'unavailable' | 'ready';

const NO_ITEMS: never[] = [];

export const OfflineContext = createContext<OfflineStore | null>(null);

export function useOffline(): OfflineStore {
  return useRequiredContext(OfflineContext, 'OfflineContext');
}

/** `read` must return the same value until an observable that it reads changes. */
export function useObservedValue<Value>(read: () => Value): Value {
  return useSyncExternalStore((onChange) => reaction(read, onChange), read);
}

/** Runs `load`, and returns whether it failed. */
function useCacheRead(load: () => Promise<unknown>): boolean {
  const [hasFailed, setHasFailed] = useState(false);
  const { loop } = useOffline();
  useEffect(() => {
    load().then(
      () => setHasFailed(false),
      (error: unknown) => {
        loop.reportFailure(error);
        setHasFailed(true);
      },
    );
  }, [load, loop]);
  return hasFailed;
}

/** The status for a screen that found nothing in the cache. */
function useEmptyStatus(cache: { hasPulled: boolean }): CacheStatus {
  const { loop, isReadOnly } = useOffline();
  return useObservedValue(() => {
    if (cache.hasPulled) {
      return 'ready';
    }
    return isReadOnly || loop.lastError !== null ? 'unavailable' : 'loading';
  });
}

/**
 * Returns the sorted list of a collection, with pending mutations applied.
 * While `status` is `loading`, `entries` may already hold the start of the list.
 */
export function useEntries<Item extends SyncedRecord, Summary, Change extends Mutation>(
  definition: CollectionDefinition<Item, Summary, Change>,
): { entries: readonly ListEntry<Summary>[]; status: CacheStatus } {
  const store = useOffline().getStore(definition);
  const hasFailed = useCacheRead(useCallback(() => store.loadEntries(), [store]));
  const entries = useObservedValue(() => store.loadedEntries);
  const isLoaded = useObservedValue(() => store.entries !== null);
  const emptyStatus = useEmptyStatus(store.cache);
  if (!isLoaded) {
    return { entries, status: hasFailed ? 'unavailable' : 'loading' };
  }
  return { entries, status: entries.length > 0 ? 'ready' : emptyStatus };
}

/** Returns one whole record, with pending mutations applied. A null `id` gives a null record. */
export function useRecord<Item extends SyncedRecord, Summary, Change extends Mutation>(
  definition: CollectionDefinition<Item, Summary, Change>,
  id: RecordId | null,
): RecordView<Item, Change> & { status: CacheStatus } {
  const store = useOffline().getStore(definition);
  const hasFailed = useCacheRead(useCallback(async () => id !== null && store.loadRecord(id), [store, id]));
  const view = useObservedValue(() => (id === null ? null : store.getView(id)));
  const emptyStatus = useEmptyStatus(store.cache);
  if (id === null) {
    return { record: null, mutations: NO_ITEMS, status: 'ready' };
  }
  if (view === null) {
    return { record: null, mutations: NO_ITEMS, status: hasFailed ? 'unavailable' : 'loading' };
  }
  return { ...view, status: view.record ? 'ready' : emptyStatus };
}

/** Returns the mark for a record's card, or null when the record is in sync. */
export function useSyncState(recordId: RecordId): SyncState | null {
  const { queue } = useOffline();
  return useObservedValue(() =>
    getSyncState(queue.mutations.filter(({ change }) => change.recordId === recordId)),
  );
}

export function useIsOffline(): boolean {
  const { loop, isReadOnly } = useOffline();
  return useObservedValue(() => isReadOnly || loop.isOffline);
}

/** Calls `onChange` when the server announces `topic`, and after each reconnection. */
export function useLiveTopic(topic: string, onChange: () => void): void {
  const { live } = useOffline();
  const handleChange = useEffectEvent(onChange);
  useEffect(() => live.subscribe(topic, () => handleChange()), [live, topic]);
}
