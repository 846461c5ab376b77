import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { HEIGHTS, RADII, SPACING } from '../../ui/tokens.ts';

const PLACEHOLDER_INDEXES = [0, 1, 2, 3, 4];

export function ListingListSkeleton(): ReactNode {
  return (
    <Skeleton>
      {PLACEHOLDER_INDEXES.map((index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width={68} height={68} radius={RADII.field} />
          <View style={styles.lines}>
            <SkeletonBlock width="50%" height={18} />
            <SkeletonBlock width="85%" />
            <SkeletonBlock width="65%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

export function ListingFormSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="25%" height={22} />
      <View style={styles.tiles}>
        {PLACEHOLDER_INDEXES.slice(0, 3).map((index) => (
          <SkeletonBlock key={index} width="31.5%" height={112} radius={RADII.field} />
        ))}
      </View>
      <SkeletonBlock height={76} radius={RADII.card} />
      <SkeletonBlock width="40%" height={22} />
      {PLACEHOLDER_INDEXES.map((index) => (
        <SkeletonBlock key={index} height={HEIGHTS.field} radius={RADII.field} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
});
