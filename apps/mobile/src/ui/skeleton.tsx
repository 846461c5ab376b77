import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import { Card, RowGroup } from './card.tsx';
import { createStyles } from './theme.ts';
import { RADII, ROW_LEADING_SIZE, SPACING } from './tokens.ts';

/** The container of a loading state. Fill it with blocks in the shape of the content. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      {children}
    </View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = RADII.badge,
}: {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** The loading state of a list of text cards. */
export function CardListSkeleton({ cardCount = 5 }: { cardCount?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width="45%" height={20} />
          <SkeletonBlock width="75%" />
          <SkeletonBlock width="55%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const SKELETON_ROW_COUNT = 8;

/** The loading state of a group of rows that start with an avatar, an icon or a thumbnail. */
export function RowListSkeleton({ leadingSize = ROW_LEADING_SIZE }: { leadingSize?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={leadingSize} height={leadingSize} radius={RADII.field} />
            <View style={styles.rowLines}>
              <SkeletonBlock width="50%" height={16} />
              <SkeletonBlock width="80%" height={12} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  skeleton: { flex: 1, overflow: 'hidden', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  block: { backgroundColor: colors.surfaceMuted },
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  rowLines: { flex: 1, gap: SPACING.sm },
}));
