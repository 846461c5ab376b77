import { getOwnRatingEndpoint, listRatingsEndpoint } from '@realtor/domain/ratings/endpoints';
import type { RatingSortOrder } from '@realtor/domain/ratings/rating';
import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUserScope } from '../../api/user-scope.ts';

/** The user's ratings, the latest first. */
export function useOwnRatings() {
  const { api } = useUserScope();
  return useQuery({
    queryKey: ['ratings', 'mine'],
    queryFn: () => api.call(getOwnRatingEndpoint, {}),
    select: ({ ratings }) => ratings,
  });
}

export function useRankedSpecialists(sortOrder: RatingSortOrder) {
  const { api } = useUserScope();
  return usePagedQuery({
    queryKey: ['ratings', 'list', sortOrder],
    fetchPage: (offset) => api.call(listRatingsEndpoint, { sortOrder, offset }),
    keepsPreviousData: true,
  });
}
