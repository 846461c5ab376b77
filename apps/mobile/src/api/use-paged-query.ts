import type { Page } from '@realtor/domain/api/pagination';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

type IdentifiedPage = Page<{ id: string }>;

interface PagedQueryOptions<Reply> {
  queryKey: QueryKey;
  fetchPage: (offset: number) => Promise<Reply>;
  /** Shows the list of the previous key until this one loads, for search as the user types. */
  keepsPreviousData?: boolean;
}

/** A record added above the loaded pages shifts later offsets, so a page can repeat records of the one before. */
export function mergePages<Reply extends IdentifiedPage>({
  pages,
}: Pick<InfiniteData<Reply>, 'pages'>): Reply {
  return pages.reduce((merged, page) => {
    const loadedIds = new Set(merged.items.map(({ id }) => id));
    return { ...page, items: [...merged.items, ...page.items.filter(({ id }) => !loadedIds.has(id))] };
  });
}

/** Reads a `limit` and `offset` list page by page. Its data is the latest reply with the items of every page. */
export function usePagedQuery<Reply extends IdentifiedPage>({
  queryKey,
  fetchPage,
  keepsPreviousData,
}: PagedQueryOptions<Reply>): UseInfiniteQueryResult<Reply> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ items, totalCount }, _pages, offset) =>
      items.length > 0 && offset + items.length < totalCount ? offset + items.length : null,
    select: mergePages<Reply>,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
