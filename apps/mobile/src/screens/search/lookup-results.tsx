import type { DevelopmentHeading } from '@realtor/domain/developments/development';
import {
  getLookupText,
  MAX_LOOKUP_MATCH_COUNT,
  parseListingNumber,
} from '@realtor/domain/search/lookup-query';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PropertyRow, PropertyRowsSkeleton } from '../../features/properties/property-row.tsx';
import { useLookup } from '../../features/search/queries.ts';
import { RowGroup } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { NoResultsState } from '../../ui/no-results-state.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Section, SectionTitle } from '../../ui/section.tsx';
import { ROW_LEADING_SIZE, SPACING } from '../../ui/tokens.ts';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';

interface LookupProps {
  query: string;
  onClear: () => void;
}

export function LookupResults({ query, onClear }: LookupProps): ReactNode {
  const { t } = useTranslation('search');
  if (getLookupText(query) === null && parseListingNumber(query) === null) {
    return <EmptyState icon={Search} title={t('lookup.keepTyping')} message={t('lookup.hint')} />;
  }
  return <LookupMatches query={query} onClear={onClear} />;
}

function LookupMatches({ query, onClear }: LookupProps): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const lookup = useLookup(useDebouncedValue(query));
  return (
    <QueryContent query={lookup} skeleton={<PropertyRowsSkeleton />} offlineMessage={t('lookup.offline')}>
      {({ totalCount, developments }) =>
        totalCount + developments.length === 0 ? (
          <NoResultsState action={{ label: t('common:clearSearch'), onPress: onClear }} />
        ) : (
          <PagedList
            query={lookup}
            isGrouped
            ListHeaderComponent={<LookupHeader developments={developments} matchCount={totalCount} />}
            renderItem={({ item }) => (
              <PropertyRow property={item} onPress={() => router.push(`/properties/${item.id}`)} />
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
                leading={<IconTile icon={Building} size={ROW_LEADING_SIZE} />}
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
