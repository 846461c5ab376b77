import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleCard } from '../../features/news/article-card.tsx';
import { useArticles } from '../../features/news/queries.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Header } from '../../ui/header.tsx';
import { NoResultsState } from '../../ui/no-results-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen, Toolbar } from '../../ui/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';

export function NewsScreen(): ReactNode {
  const { t } = useTranslation(['news', 'common']);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const articles = useArticles(query);

  const emptyState =
    query === '' ? (
      <EmptyState
        icon={Newspaper}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => articles.refetch() }}
      />
    ) : (
      <NoResultsState action={{ label: t('common:clearSearch'), onPress: () => setSearchText('') }} />
    );

  return (
    <Screen>
      <Header title={t('title')} />
      <Toolbar>
        <SearchField placeholder={t('search')} value={searchText} onChange={setSearchText} />
      </Toolbar>
      <QueryContent query={articles} skeleton={<CardListSkeleton />}>
        {({ totalCount }) => {
          if (totalCount === 0) {
            return articles.isPlaceholderData ? <CardListSkeleton /> : emptyState;
          }
          return (
            <PagedList
              key={query}
              query={articles}
              renderItem={({ item }) => (
                <ArticleCard article={item} onPress={() => router.push(`/news/${item.id}`)} />
              )}
            />
          );
        }}
      </QueryContent>
    </Screen>
  );
}
