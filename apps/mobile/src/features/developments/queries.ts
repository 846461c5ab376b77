import {
  getDevelopmentEndpoint,
  listDevelopmentPropertiesEndpoint,
} from '@realtor/domain/developments/endpoints';
import { useQuery } from '@tanstack/react-query';
import { PROPERTIES_KEY } from '../../api/query-keys.ts';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUserScope } from '../../api/user-scope.ts';

// Keys start with `PROPERTIES_KEY`, because a change to a listing also changes its development.

export function useDevelopment(id: string) {
  const { api } = useUserScope();
  return useQuery({
    queryKey: [...PROPERTIES_KEY, 'development', id],
    queryFn: () => api.call(getDevelopmentEndpoint, { id }),
  });
}

export function useDevelopmentProperties(id: string) {
  const { api } = useUserScope();
  return usePagedQuery({
    queryKey: [...PROPERTIES_KEY, 'in-development', id],
    fetchPage: (offset) => api.call(listDevelopmentPropertiesEndpoint, { id, offset }),
  });
}
