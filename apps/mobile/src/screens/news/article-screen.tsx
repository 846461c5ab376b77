import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/failures.ts';
import { ArticleSkeleton } from '../../features/news/article-body.tsx';
import { ArticleWithComments } from '../../features/news/article-with-comments.tsx';
import { useArticle } from '../../features/news/queries.ts';
import { NotFoundState } from '../../ui/error-state.tsx';
import { Header } from '../../ui/header.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { UnsentComment } from '../../ui/unsent-comment.tsx';

export function ArticleScreen(): ReactNode {
  const { t } = useTranslation('news');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useArticle(id);
  return (
    <Screen>
      <Header title={t('title')} />

      {getErrorCode(query.error) === 'not_found' ? (
        <>
          <NotFoundState message={t('removed')} />
          <UnsentComment threadId={id} isThreadRemoved />
        </>
      ) : (
        <QueryContent query={query} skeleton={<ArticleSkeleton />}>
          {(article) => <ArticleWithComments article={article} refetchArticle={() => query.refetch()} />}
        </QueryContent>
      )}
    </Screen>
  );
}
