import type { Page } from '@realtor/domain/api/pagination';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './button.tsx';
import { List } from './list.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { SPACING } from './tokens.ts';
import { useErrorText } from './use-error-text.ts';

interface PagedListProps<Item> extends Omit<ComponentProps<typeof List<Item>>, 'data'> {
  query: UseInfiniteQueryResult<Page<Item>>;
}

/** The `List` of a `usePagedQuery`. It loads the next page as its end comes into view. */
export function PagedList<Item extends { id: string }>({ query, ...props }: PagedListProps<Item>): ReactNode {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <List
      data={query.data?.items}
      keyExtractor={({ id }) => id}
      onRefresh={() => query.refetch()}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
      {...props}
    />
  );
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation();
  const { translateError } = useErrorText();
  const colors = useColors();
  return (
    <View style={styles.footer}>
      {query.isFetching ? (
        <ActivityIndicator aria-label={t('loading')} color={colors.textSecondary} />
      ) : (
        <>
          {query.isFetchNextPageError && (
            <Text color="textSecondary" style={styles.message}>
              {translateError(query.error)}
            </Text>
          )}
          <Button
            isCompact
            variant="secondary"
            label={t(query.isFetchNextPageError ? 'retry' : 'showMore')}
            onPress={() => query.fetchNextPage()}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
  message: { textAlign: 'center' },
});
