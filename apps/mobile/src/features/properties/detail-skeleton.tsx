import type { ReactNode } from 'react';
import { RADII } from '../../ui/tokens.ts';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';

export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={224} radius={RADII.card} />
      <SkeletonBlock width="55%" height={30} />
      <SkeletonBlock width="80%" />
      <SkeletonBlock height={64} radius={RADII.card} />
      <SkeletonBlock height={192} radius={RADII.card} />
    </Skeleton>
  );
}
