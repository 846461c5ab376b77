import type { PropertyFilter } from '@realtor/domain/search/filter';
import { formatFilterParams } from '@realtor/domain/search/filter-params';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDistrictNames } from '../../features/districts/use-district-names.ts';
import { HistoryCard } from '../../features/search/history-card.tsx';
import { useClearSearchHistory, useSearchHistory } from '../../features/search/queries.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { goBack } from '../../ui/go-back.ts';
import { List } from '../../ui/list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useConfirm } from '../../ui/use-confirm.ts';
import { useErrorToast } from '../../ui/use-error-toast.ts';

export function PastSearches(): ReactNode {
  const { t } = useTranslation('search');
  const history = useSearchHistory();
  const getDistrictNames = useDistrictNames();

  function rerunSearch(filter: PropertyFilter): void {
    router.push({ pathname: '/results', params: formatFilterParams(filter) });
  }

  return (
    <QueryContent query={history} skeleton={<CardListSkeleton />} offlineMessage={t('history.offline')}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon={History}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{ label: t('history.startSearch'), onPress: goBack }}
          />
        ) : (
          <List
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <HistoryCard
                entry={item}
                districtNames={getDistrictNames(item.filter.districtIds ?? [])}
                onPress={() => rerunSearch(item.filter)}
              />
            )}
            onRefresh={history.refetch}
            ListFooterComponent={ClearHistoryButton}
          />
        )
      }
    </QueryContent>
  );
}

function ClearHistoryButton(): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const showError = useErrorToast();
  const { mutate: clearHistory, isPending } = useClearSearchHistory();
  const confirm = useConfirm();

  async function confirmClear(): Promise<void> {
    if (
      await confirm({
        title: t('history.clearTitle'),
        message: t('history.clearMessage'),
        confirmLabel: t('common:clear'),
      })
    ) {
      clearHistory(undefined, { onError: showError });
    }
  }

  return (
    <Button
      isCompact
      variant="plain"
      label={t('history.clear')}
      isBusy={isPending}
      onPress={confirmClear}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginTop: SPACING.md } });
