import { formatDayAndTime } from '@realtor/domain/formats/dates';
import { formatInteger } from '@realtor/domain/formats/numbers';
import type { SearchHistoryEntry } from '@realtor/domain/search/endpoints';
import { formatFilterConditions, formatFilterTitle } from '@realtor/domain/search/filter-formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { joinPhraseWords } from '../../ui/join-phrase-words.ts';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { useNow } from '../../ui/use-now.ts';

interface HistoryCardProps {
  entry: SearchHistoryEntry;
  districtNames: string[];
  onPress: () => void;
}

export function HistoryCard({ entry, districtNames, onPress }: HistoryCardProps): ReactNode {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const now = useNow();
  const { filter, resultCount, createdAt } = entry;
  const conditions = formatFilterConditions(filter, districtNames, language).join(' · ');
  return (
    <Card onPress={onPress}>
      <Text variant="headline">{formatFilterTitle(filter, language)}</Text>
      <Text>{joinPhraseWords(conditions) || t('history.noConditions')}</Text>
      <View style={styles.footer}>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatDayAndTime(createdAt, now, language)}
        </Text>
        <Badge label={t('results.count', { count: resultCount, matchCount: formatInteger(resultCount) })} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  time: { flex: 1 },
});
