import { formatPrice, formatPropertyTitle } from '@realtor/domain/properties/property-formats';
import { formatPropertyStatus } from '@realtor/domain/properties/property-labels';
import type { SelectedProperty } from '@realtor/domain/selections/selection';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Photo } from '../../ui/photo.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useLanguage } from '../../ui/use-language.ts';

interface SelectedPropertyRowProps {
  property: SelectedProperty;
  onPress: () => void;
  /** Shown beside the price. */
  badge?: ReactNode;
  /** A separate control at the end of the row. */
  action?: ReactNode;
}

export function SelectedPropertyRow({
  property,
  onPress,
  badge,
  action,
}: SelectedPropertyRowProps): ReactNode {
  const language = useLanguage();
  return (
    <View style={styles.row}>
      <Touchable onPress={() => onPress()} style={styles.content}>
        <Photo image={property.photo} style={styles.photo} />
        <View style={styles.texts}>
          <View style={styles.priceLine}>
            <Text variant="headline">{formatPrice(property, language)}</Text>
            {property.status !== 'active' && (
              <Badge
                label={formatPropertyStatus(property, language)}
                tone={property.status === 'reserved' ? 'warning' : 'neutral'}
              />
            )}
            {badge}
          </View>
          <Text variant="caption">{formatPropertyTitle(property, language)}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {property.address}
          </Text>
        </View>
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  photo: { width: 60, height: 60, borderRadius: RADII.field },
  texts: { flex: 1 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
});
