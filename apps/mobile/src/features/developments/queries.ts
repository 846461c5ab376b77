import {
  getDevelopmentEndpoint,
  listDevelopmentPropertiesEndpoint,
} from '@realtor/domain/developments/endpoints';
import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUserScope } from '../../api/user-scope.ts';

// Keys start with `properties`, because a change to a listing also changes its development.

export function useDevelopment(id: string) {
  const { api } = useUserScope();
  return useQuery({
    queryKey: ['properties', 'development', id],
    queryFn: () => api.call(getDevelopmentEndpoint, { id }),
  });
}

export function useDevelopmentProperties(id: string) {
  const { api } = useUserScope();
  return usePagedQuery({
    queryKey: ['properties', 'in-development', id],
    fetchPage: (offset) => api.call(listDevelopmentPropertiesEndpoint, { id, offset }),
  });
}
