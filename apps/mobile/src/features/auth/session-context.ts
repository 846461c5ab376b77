import { createContext } from 'react';
import { useRequiredContext } from '../../required-context.ts';
import type { SessionStore } from './session-store.ts';

export const SessionContext = createContext<SessionStore | null>(null);

export function useSession(): SessionStore {
  return useRequiredContext(SessionContext, 'SessionContext');
}
