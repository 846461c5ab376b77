import type { ReactNode } from 'react';
import { getErrorCode } from '../api/failures.ts';
import { ErrorState } from './error-state.tsx';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, skeleton or failure. Data outlives a failed refetch, unless access to it has ended. */
export function QueryContent<Data>({
  query,
  skeleton,
  offlineMessage,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined && getErrorCode(query.error) !== 'not_found') {
    return children(query.data);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} offlineMessage={offlineMessage} />;
  }
  return skeleton;
}
