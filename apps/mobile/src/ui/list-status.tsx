import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './button.tsx';
import { InlineError } from './field.tsx';
import { SkeletonBlock } from './skeleton.tsx';
import { Text } from './text.tsx';
import { SPACING } from './tokens.ts';
import { useErrorText } from './use-error-text.ts';

/** The empty, error or loading state of a list that sits under other content, as its `ListEmptyComponent`. */
export function ListStatus({
  query,
  emptyMessage,
}: {
  query: UseInfiniteQueryResult | UseQueryResult;
  emptyMessage: string;
}): ReactNode {
  const { t } = useTranslation();
  const { translateError } = useErrorText();
  if (query.data) {
    return <Text color="textSecondary">{emptyMessage}</Text>;
  }
  if (query.error && !query.isFetching) {
    return (
      <View style={styles.status}>
        <InlineError text={translateError(query.error)} />
        <Button isCompact variant="secondary" label={t('retry')} onPress={() => query.refetch()} />
      </View>
    );
  }
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.status}>
      <SkeletonBlock width="40%" />
      <SkeletonBlock width="80%" />
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: SPACING.md } });
