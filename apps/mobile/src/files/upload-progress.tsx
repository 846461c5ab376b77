import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../ui/theme.ts';
import { PHOTO_COLORS, RADII } from '../ui/tokens.ts';

export function UploadProgress({
  fraction,
  isOverPhoto,
}: {
  fraction: number;
  isOverPhoto?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('uploads');
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={t('uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOverPhoto && styles.trackOverPhoto]}
    >
      <View style={[styles.fill, isOverPhoto && styles.fillOverPhoto, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 4, alignSelf: 'stretch', borderRadius: RADII.round, backgroundColor: colors.surfaceMuted },
  fill: { height: 4, borderRadius: RADII.round, backgroundColor: colors.accent },
  trackOverPhoto: { backgroundColor: `${PHOTO_COLORS.light}55` },
  fillOverPhoto: { backgroundColor: PHOTO_COLORS.light },
}));
