import { getDayOffset } from '@realtor/domain/formats/dates';
import type { ShowingSection } from '@realtor/domain/showings/schedule';
import { formatDayHeading } from '@realtor/domain/showings/showing-labels';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '../../offline/hooks.ts';
import { List } from '../../ui/list.tsx';
import { SectionTitle } from '../../ui/section.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { ShowingCard } from './showing-card.tsx';
import type { ShowingSummary } from './showings-collection.ts';

export function ShowingList({
  sections,
  now,
}: {
  sections: ShowingSection<ShowingSummary>[];
  now: Date;
}): ReactNode {
  const { t } = useTranslation('showings');
  const language = useLanguage();
  const { loop } = useOffline();
  const rows = useMemo(
    () =>
      sections.flatMap(({ date, showings }) =>
        showings.map((showing, index) => ({ showing, date, isFirst: index === 0 })),
      ),
    [sections],
  );
  const firstDatedShowing = sections.find(({ date }) => date !== null)?.showings[0];
  const isNext = (showing: ShowingSummary): boolean =>
    showing === firstDatedShowing &&
    showing.status === 'scheduled' &&
    getDayOffset(showing.startsAt, now) === 0;

  return (
    <List
      data={rows}
      keyExtractor={({ showing }) => showing.id}
      onRefresh={() => loop.refresh()}
      renderItem={({ item: { showing, date, isFirst } }) => (
        <View style={styles.row}>
          {isFirst && (
            <SectionTitle title={date === null ? t('needsResult') : formatDayHeading(date, now, language)} />
          )}
          <ShowingCard
            showing={showing}
            now={now}
            context={date === null ? 'needs-result' : 'day'}
            isNext={isNext(showing)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm } });
