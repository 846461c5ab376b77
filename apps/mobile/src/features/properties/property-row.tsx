import type { PropertyCard } from '@realtor/domain/properties/property';
import { formatPrice, formatPropertySummary } from '@realtor/domain/properties/property-formats';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinPhraseWords } from '../../ui/join-phrase-words.ts';
import { Photo } from '../../ui/photo.tsx';
import { PropertyStatusBadge } from '../../ui/property-status-badge.tsx';
import { RowFrame } from '../../ui/row-frame.tsx';
import { RowListSkeleton } from '../../ui/skeleton.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';

const PHOTO_SIZE = 68;

interface PropertyRowProps {
  property: PropertyCard;
  onPress?: () => void;
  /** A separate control at the end of the row. */
  action?: ReactNode;
}

/** A listing as one row of a `RowGroup`. It names its status unless that is active. */
export function PropertyRow({ property, onPress, action }: PropertyRowProps): ReactNode {
  const language = useLanguage();
  return (
    <RowFrame onPress={onPress} action={action} contentStyle={styles.content}>
      <Photo image={property.photos[0]} thumbhash={property.thumbhash} style={styles.photo} />
      <View style={styles.texts}>
        <View style={styles.priceLine}>
          <Text variant="headline">{formatPrice(property, language)}</Text>
          {property.status !== 'active' && <PropertyStatusBadge property={property} />}
        </View>
        <Text variant="caption">{joinPhraseWords(formatPropertySummary(property, language))}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {joinPhraseWords(`${property.address} · ${property.districtName}`)}
        </Text>
      </View>
    </RowFrame>
  );
}

export function PropertyRowsSkeleton(): ReactNode {
  return <RowListSkeleton leadingSize={PHOTO_SIZE} />;
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADII.field },
  texts: { flex: 1, gap: 2 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
