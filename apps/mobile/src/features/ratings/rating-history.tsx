import { formatPeriod, formatShortPeriod } from '@realtor/domain/ratings/period-formats';
import { listHistoryPeriods, MAX_SCORE, type Rating } from '@realtor/domain/ratings/rating';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADII, SPACING, TRAFFIC_LIGHT_COLORS } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';

const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 4;

/** A bar for each of the six months up to `lastPeriod`. */
export function RatingHistory({ ratings, lastPeriod }: { ratings: Rating[]; lastPeriod: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.history}>
      {listHistoryPeriods(lastPeriod).map((period) => (
        <MonthBar
          key={period}
          period={period}
          rating={ratings.find((rating) => rating.period === period)}
          isLatest={period === lastPeriod}
        />
      ))}
    </View>
  );
}

function MonthBar({
  period,
  rating,
  isLatest,
}: {
  period: string;
  rating?: Rating;
  isLatest: boolean;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('ratings');
  const language = useLanguage();
  const label = t('monthLabel', {
    month: formatPeriod(period, language),
    score: rating?.score ?? t('notRated.month'),
  });
  const fill = rating && {
    height: (rating.score / MAX_SCORE) * MAX_BAR_HEIGHT,
    backgroundColor: TRAFFIC_LIGHT_COLORS[rating.light],
    opacity: isLatest ? 1 : 0.42,
  };
  return (
    <View role="img" accessible aria-label={label} style={styles.month}>
      <Text variant="label" style={styles.caption}>
        {rating?.score ?? '–'}
      </Text>
      <View style={[styles.bar, fill]} />
      <Text
        variant="caption"
        color={isLatest ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.caption}
      >
        {formatShortPeriod(period, language)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  history: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  month: { flex: 1, gap: SPACING.xs },
  bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: RADII.badge, backgroundColor: colors.surfaceMuted },
  caption: { textAlign: 'center' },
}));
