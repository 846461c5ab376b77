import { useMemo } from 'react';
import type { QueuedMutation } from '../../offline/collection-definition.ts';
import type { ConflictReport } from '../../offline/conflict-log.ts';
import { useObservedValue, useOffline } from '../../offline/hooks.ts';
import { getSendableMutations, isPending } from '../../offline/mutation-queue.ts';

type SectionName = 'failed' | 'pending' | 'conflicts';

export type SyncRow = { key: string } & (
  | { kind: 'heading'; section: SectionName }
  | { kind: 'mutation'; mutation: QueuedMutation; isBlocked: boolean }
  | { kind: 'conflict'; report: ConflictReport }
);

function createSection(section: SectionName, rows: SyncRow[]): SyncRow[] {
  return rows.length > 0 ? [{ key: section, kind: 'heading', section }, ...rows] : [];
}

function createRows(mutations: readonly QueuedMutation[], reports: readonly ConflictReport[]): SyncRow[] {
  const sendableMutations = new Set(getSendableMutations(mutations));
  const createMutationRow = (mutation: QueuedMutation): SyncRow => ({
    key: mutation.id,
    kind: 'mutation',
    mutation,
    isBlocked: isPending(mutation) && !sendableMutations.has(mutation),
  });
  return [
    ...createSection('failed', mutations.filter((mutation) => !isPending(mutation)).map(createMutationRow)),
    ...createSection('pending', mutations.filter(isPending).map(createMutationRow)),
    ...createSection(
      'conflicts',
      reports.map((report) => ({ key: report.mutationId, kind: 'conflict', report })),
    ),
  ];
}

/** Returns the rows of the Sync screen: failed changes, pending changes, then conflicts. */
export function useSyncRows(): SyncRow[] {
  const { queue, conflictLog } = useOffline();
  const mutations = useObservedValue(() => queue.mutations);
  const reports = useObservedValue(() => conflictLog.reports);
  return useMemo(() => createRows(mutations, reports), [mutations, reports]);
}
