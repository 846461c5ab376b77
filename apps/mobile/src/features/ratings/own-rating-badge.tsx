import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { RADII, SPACING, TONES } from '../../ui/tokens.ts';
import { LIGHT_TONES, LightDot } from './lights.tsx';
import { useOwnRatings } from './queries.ts';

/** The user's latest score with its light. Renders nothing while there is none. */
export function OwnRatingBadge(): ReactNode {
  const { t } = useTranslation('ratings');
  const colors = useColors();
  const rating = useOwnRatings().data?.[0];
  if (!rating) {
    return null;
  }
  const { foreground, background } = TONES[LIGHT_TONES[rating.light]];
  const label = t('scoreLabel', { score: rating.score, light: t(`lights.${rating.light}`) });
  return (
    <View
      role="img"
      accessible
      aria-label={label}
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      <LightDot light={rating.light} size={10} />
      <Text variant="badge" color={foreground}>
        {rating.score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
  },
});
