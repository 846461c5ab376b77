import { formatPeriod } from '@realtor/domain/ratings/period-formats';
import type { RatingSortOrder } from '@realtor/domain/ratings/rating';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserScope } from '../../api/user-scope.ts';
import { OwnRatingCard, RatingSkeleton } from '../../features/ratings/own-rating-card.tsx';
import { useOwnRatings, useRankedSpecialists } from '../../features/ratings/queries.ts';
import { SpecialistRow } from '../../features/ratings/specialist-row.tsx';
import { SpecialistsHeading } from '../../features/ratings/specialists-heading.tsx';
import { Header } from '../../ui/header.tsx';
import { ListStatus } from '../../ui/list-status.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useLanguage } from '../../ui/use-language.ts';

export function RatingScreen(): ReactNode {
  const { t } = useTranslation('ratings');
  const language = useLanguage();
  const { user } = useUserScope();
  const [sortOrder, setSortOrder] = useState<RatingSortOrder>('highestScore');
  const ownRatings = useOwnRatings();
  const specialists = useRankedSpecialists(sortOrder);

  const listPeriod = specialists.data?.period;
  const period = ownRatings.data?.[0]?.period ?? listPeriod;
  const listSubtitle = listPeriod && listPeriod !== period ? formatPeriod(listPeriod, language) : undefined;

  return (
    <Screen>
      <Header title={t('title')} subtitle={period ? formatPeriod(period, language) : undefined} />
      <QueryContent query={ownRatings} skeleton={<RatingSkeleton />}>
        {(ratings) => (
          <PagedList
            query={specialists}
            isGrouped
            // Rows keyed by id would move on sorting, but keep their old order for screen readers.
            keyExtractor={(_specialist, index) => String(index)}
            onRefresh={() => Promise.all([ownRatings.refetch(), specialists.refetch()])}
            ListHeaderComponent={
              <>
                <OwnRatingCard ratings={ratings} />
                <SpecialistsHeading
                  subtitle={listSubtitle}
                  isSortable={specialists.data?.totalCount !== 0}
                  sortOrder={sortOrder}
                  onSort={setSortOrder}
                />
              </>
            }
            ListEmptyComponent={<ListStatus query={specialists} emptyMessage={t('nobodyRated')} />}
            renderItem={({ item }) => (
              <SpecialistRow
                specialist={item}
                isOwn={item.id === user.id}
                onPress={() => router.push(`/staff/${item.id}`)}
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
