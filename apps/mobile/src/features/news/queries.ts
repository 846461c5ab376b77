import { getArticleTopic } from '@realtor/domain/news/article';
import {
  addNewsCommentEndpoint,
  countNewArticlesEndpoint,
  getArticleEndpoint,
  listNewsCommentsEndpoint,
  listNewsEndpoint,
  markArticleReadEndpoint,
} from '@realtor/domain/news/endpoints';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useUserScope } from '../../api/user-scope.ts';
import { useLiveTopic } from '../../offline/hooks.ts';

/** The lists and the count, which show comment counts and read marks. */
const SUMMARIES_KEY = ['news', 'summaries'];

export function useArticles(query: string) {
  const { api } = useUserScope();
  return usePagedQuery({
    queryKey: [...SUMMARIES_KEY, 'list', query],
    fetchPage: (offset) => api.call(listNewsEndpoint, { query, offset }),
    keepsPreviousData: true,
  });
}

export function useNewArticleCount() {
  const { api } = useUserScope();
  return useQuery({
    queryKey: [...SUMMARIES_KEY, 'new-count'],
    queryFn: () => api.call(countNewArticlesEndpoint, {}),
    select: ({ totalCount }) => totalCount,
  });
}

export function useArticle(id: string) {
  const { api } = useUserScope();
  return useQuery({ queryKey: ['news', 'article', id], queryFn: () => api.call(getArticleEndpoint, { id }) });
}

/** A failure needs no message: the article stays new, and is marked when it is next opened. */
export function useMarkArticleRead(id: string): void {
  const { api } = useUserScope();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMutation({
    mutationFn: (articleId: string) => api.call(markArticleReadEndpoint, { id: articleId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SUMMARIES_KEY }),
  });
  useEffect(() => markRead(id), [markRead, id]);
}

/** Reads the comments of an article, and again whenever the server announces a change. */
export function useLiveComments(newsId: string) {
  const { api } = useUserScope();
  const queryClient = useQueryClient();
  const queryKey = ['news', 'comments', newsId];
  const comments = usePagedQuery({
    queryKey,
    fetchPage: (offset) => api.call(listNewsCommentsEndpoint, { newsId, offset }),
  });

  async function reloadComments(): Promise<void> {
    void queryClient.invalidateQueries({ queryKey: SUMMARIES_KEY });
    // Invalidation alone would join a first load that started before the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }
  useLiveTopic(getArticleTopic(newsId), () => void reloadComments());

  async function addComment(text: string, idempotencyKey: string): Promise<void> {
    await api.call(addNewsCommentEndpoint, { newsId, text }, { idempotencyKey });
    await reloadComments();
  }
  return { comments, addComment };
}
