import { findNextLight, MAX_SCORE, MIN_SCORES, type Rating } from '@realtor/domain/ratings/rating';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Card } from '../../ui/card.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/tokens.ts';
import { LIGHT_TONES, TrafficLight } from './lights.tsx';
import { RatingHistory } from './rating-history.tsx';

const SKELETON_ROW_COUNT = 5;

/** `ratings` has the latest first, and is empty for a user who has never been rated. */
export function OwnRatingCard({ ratings }: { ratings: Rating[] }): ReactNode {
  const [latest] = ratings;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <TrafficLight light={latest?.light ?? null} />
        <View style={styles.texts}>{latest ? <Score rating={latest} /> : <NotRatedNotice />}</View>
      </View>
      {latest && <RatingHistory ratings={ratings} lastPeriod={latest.period} />}
    </Card>
  );
}

function Score({ rating: { score, light } }: { rating: Rating }): ReactNode {
  const { t } = useTranslation('ratings');
  const next = findNextLight(score);
  const goal = next
    ? t(next.light === 'green' ? 'pointsToGreen' : 'pointsToYellow', { count: next.pointCount })
    : t('topLight', { score: MIN_SCORES.green });
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t('yourScore')}
      </Text>
      <Text variant="largeTitle" style={styles.score}>
        {score}
        <Text variant="headline" color="textSecondary">{` / ${MAX_SCORE}`}</Text>
      </Text>
      <View style={styles.goal}>
        <Badge tone={LIGHT_TONES[light]} label={t(`lights.${light}`)} />
        <Text variant="caption" color="textSecondary">
          {goal}
        </Text>
      </View>
    </>
  );
}

function NotRatedNotice(): ReactNode {
  const { t } = useTranslation('ratings');
  return (
    <>
      <Text role="heading" variant="title">
        {t('notRated.title')}
      </Text>
      <Text color="textSecondary">{t('notRated.message', MIN_SCORES)}</Text>
    </>
  );
}

export function RatingSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <SkeletonBlock width={52} height={128} radius={RADII.round} />
          <View style={styles.texts}>
            <SkeletonBlock width="35%" />
            <SkeletonBlock width="55%" height={48} />
            <SkeletonBlock width="80%" />
          </View>
        </View>
        <SkeletonBlock height={72} />
      </Card>
      <Card style={styles.card}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.summary}>
            <SkeletonBlock width={40} height={40} radius={RADII.round} />
            <SkeletonBlock width="55%" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg + SPACING.xs },
  texts: { flex: 1, gap: SPACING.xs },
  score: { fontSize: 52, lineHeight: 56, letterSpacing: -1.5 },
  goal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
