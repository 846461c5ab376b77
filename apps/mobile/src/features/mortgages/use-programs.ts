import type { MortgageProgram } from '@realtor/domain/mortgages/program';
import { useMemo } from 'react';
import { type CacheStatus, useEntries } from '../../offline/hooks.ts';
import { programsCollection } from './programs-collection.ts';

/** Returns the phone's copy of the active programs. */
export function usePrograms(): { programs: MortgageProgram[]; status: CacheStatus } {
  const { entries, status } = useEntries(programsCollection);
  return { programs: useMemo(() => entries.map(({ summary }) => summary), [entries]), status };
}
