import type { DevelopmentHeading } from '@realtor/domain/developments/development';
import {
  getLookupText,
  MAX_LOOKUP_MATCH_COUNT,
  parseListingNumber,
} from '@realtor/domain/search/lookup-query';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PropertyRow } from '../../features/properties/property-row.tsx';
import { useLookup } from '../../features/search/queries.ts';
import { RowGroup, RowGroupItem } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Section, SectionTitle } from '../../ui/section.tsx';
import { CardListSkeleton } from '../../ui/skeleton.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';

export function LookupResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation('search');
  if (getLookupText(query) === null && parseListingNumber(query) === null) {
    return <EmptyState icon={Search} title={t('lookup.keepTyping')} message={t('lookup.hint')} />;
  }
  return <LookupMatches query={query} />;
}

function LookupMatches({ query }: { query: string }): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const lookup = useLookup(useDebouncedValue(query));
  return (
    <QueryContent query={lookup} skeleton={<CardListSkeleton />} offlineMessage={t('lookup.offline')}>
      {({ items, totalCount, developments }) =>
        totalCount + developments.length === 0 ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('common:noResults.title')}
            message={t('common:noResults.message')}
          />
        ) : (
          <PagedList
            query={lookup}
            hasGaps={false}
            ListHeaderComponent={<LookupHeader developments={developments} matchCount={totalCount} />}
            renderItem={({ item, index }) => (
              <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
                <PropertyRow property={item} onPress={() => router.push(`/properties/${item.id}`)} />
              </RowGroupItem>
            )}
          />
        )
      }
    </QueryContent>
  );
}

function LookupHeader({
  developments,
  matchCount,
}: {
  developments: DevelopmentHeading[];
  matchCount: number;
}): ReactNode {
  const { t } = useTranslation('search');
  const titleKey = matchCount === MAX_LOOKUP_MATCH_COUNT ? 'lookup.firstProperties' : 'lookup.properties';
  return (
    <View style={styles.header}>
      {developments.length > 0 && (
        <Section title={t('lookup.developments')}>
          <RowGroup>
            {developments.map(({ id, name, address }) => (
              <ListRow
                key={id}
                leading={<IconTile icon={Building} size={40} />}
                title={name}
                subtitle={address}
                onPress={() => router.push(`/developments/${id}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {matchCount > 0 && <SectionTitle title={t(titleKey, { matchCount })} />}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.sm } });
