import type { StaffMember } from '@realtor/domain/staff/staff-member';
import { createContext } from 'react';
import type { SqliteDatabase } from '../adapters/sqlite.ts';
import { useRequiredContext } from '../required-context.ts';
import type { ApiClient } from './api-client.ts';

/** What belongs to the signed-in user. `api` and `database` keep their identity for the whole session. */
export interface UserScope {
  user: StaffMember;
  api: ApiClient;
  database: SqliteDatabase;
  /** True when the user must sign in again and only reads the cache. `api` then rejects every call. */
  isReadOnly: boolean;
}

export const UserScopeContext = createContext<UserScope | null>(null);

export function useUserScope(): UserScope {
  return useRequiredContext(UserScopeContext, 'UserScopeContext');
}
