import { useMemo } from 'react';
import { useDistricts } from './use-districts.ts';

/** Returns a function that names district ids, skipping those that the phone has not downloaded. */
export function useDistrictNames(): (districtIds: readonly number[]) => string[] {
  const { districts } = useDistricts();
  return useMemo(() => {
    const namesById = new Map(districts.map(({ id, name }) => [id, name]));
    return (districtIds) => districtIds.flatMap((id) => namesById.get(id) ?? []);
  }, [districts]);
}
