import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { LIGHT_TONES, LightDot } from './lights.tsx';
import { useOwnRatings } from './queries.ts';

/** The user's latest score with its light. Renders nothing while there is none. */
export function OwnRatingBadge(): ReactNode {
  const { t } = useTranslation('ratings');

  const rating = useOwnRatings().data?.[0];
  if (!rating) {
    return null;
  }

  const label = t('scoreLabel', { score: rating.score, light: t(`lights.${rating.light}`) });
  return (
    <View role="img" accessible aria-label={label}>
      <Badge
        label={String(rating.score)}
        tone={LIGHT_TONES[rating.light]}
        leading={<LightDot light={rating.light} size={10} />}
      />
    </View>
  );
}
