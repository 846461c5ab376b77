import type { PropertyCard } from '@realtor/domain/properties/property';
import {
  formatMetro,
  formatPrice,
  formatPricePerArea,
  formatPropertySummary,
} from '@realtor/domain/properties/property-formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinPhraseWords } from '../../ui/join-phrase-words.ts';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { RADII, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useLanguage } from '../../ui/use-language.ts';
import { CardPhotos } from './card-photos.tsx';
import { PhotoLabel } from './photo-label.tsx';

const PHOTO_ASPECT_RATIO = 7 / 4;
const MAX_LOCATION_PHRASE_LENGTH = 30;

interface ResultCardProps {
  property: PropertyCard;
  onPress: () => void;
  /** Shown over the photo, after the new-build label. */
  badge?: ReactNode;
  /** A control in the photo's top corner. */
  action: ReactNode;
}

export function ResultCard({ property, onPress, badge, action }: ResultCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('properties');
  const language = useLanguage();
  const location = `${property.address} · ${formatMetro(property, language) ?? property.districtName}`;
  return (
    <View style={styles.card}>
      <View style={styles.photos}>
        {/* The key resets the pager when the list recycles this card. */}
        <CardPhotos key={property.id} property={property} onPress={onPress} />
        <View style={styles.badges}>
          {property.isNewBuild && <PhotoLabel isLight text={t('newBuild')} />}
          {badge}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      <Touchable onPress={onPress} style={styles.texts}>
        <View style={styles.priceLine}>
          <Text variant="title">{formatPrice(property, language)}</Text>
          {property.dealType === 'sale' && (
            <Text variant="caption" color="textSecondary">
              {formatPricePerArea(property, language)}
            </Text>
          )}
        </View>
        <Text variant="bodyMedium">{joinPhraseWords(formatPropertySummary(property, language))}</Text>
        <Text color="textSecondary" numberOfLines={2}>
          {joinPhraseWords(location, MAX_LOCATION_PHRASE_LENGTH)}
        </Text>
      </Touchable>
    </View>
  );
}

export function ResultListSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.card}>
          <View style={styles.photos} />
          <View style={[styles.texts, styles.skeletonTexts]}>
            <SkeletonBlock width="45%" height={22} />
            <SkeletonBlock width="75%" />
            <SkeletonBlock width="60%" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  card: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surface },
  photos: { aspectRatio: PHOTO_ASPECT_RATIO, backgroundColor: colors.surfaceMuted },
  badges: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  action: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  texts: { gap: 2, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: 14 },
  skeletonTexts: { gap: SPACING.sm },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
