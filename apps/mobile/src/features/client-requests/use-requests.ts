import type { ClientRequest } from '@realtor/domain/client-requests/client-request';
import type { RequestChange } from '@realtor/domain/client-requests/request-changes';
import type { RequestSummary } from '@realtor/domain/client-requests/request-summary';
import { resumeIfDue } from '@realtor/domain/client-requests/status-transitions';
import { useMemo } from 'react';
import type { QueuedMutation } from '../../offline/collection-definition.ts';
import { type CacheStatus, useEntries, useRecord } from '../../offline/hooks.ts';
import { searchEntries } from '../../offline/list-entries.ts';
import { useNow } from '../../ui/use-now.ts';
import { requestsCollection } from './requests-collection.ts';

/** Returns the user's own requests that match `query`, newest first. */
export function useRequests(query = ''): { requests: RequestSummary[]; status: CacheStatus } {
  const { entries, status } = useEntries(requestsCollection);
  const now = useNow();
  const matches = useMemo(() => searchEntries(entries, query), [entries, query]);
  const requests = useMemo(() => matches.map(({ summary }) => resumeIfDue(summary, now)), [matches, now]);
  return { requests, status };
}

/** Returns one of the user's own requests. `request` is null for a null `id` and for another agent's request. */
export function useRequest(id: string | null): {
  request: ClientRequest | null;
  mutations: QueuedMutation<RequestChange>[];
  status: CacheStatus;
} {
  const { record, mutations, status } = useRecord(requestsCollection, id);
  const now = useNow();
  return { request: useMemo(() => record && resumeIfDue(record, now), [record, now]), mutations, status };
}
