import { formatPrice, formatPropertyTitle } from '@realtor/domain/properties/property-formats';
import type { SelectedProperty } from '@realtor/domain/selections/selection';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../ui/photo.tsx';
import { PropertyStatusBadge } from '../../ui/property-status-badge.tsx';
import { RowFrame } from '../../ui/row-frame.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/tokens.ts';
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
    <RowFrame
      onPress={onPress}
      action={<View style={styles.action}>{action}</View>}
      contentStyle={styles.content}
    >
      <Photo image={property.photo} style={styles.photo} />
      <View style={styles.texts}>
        <View style={styles.priceLine}>
          <Text variant="headline">{formatPrice(property, language)}</Text>
          {property.status !== 'active' && <PropertyStatusBadge property={property} />}
          {badge}
        </View>
        <Text variant="caption">{formatPropertyTitle(property, language)}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {property.address}
        </Text>
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: SPACING.lg, paddingVertical: 10 },
  action: { paddingRight: SPACING.xs },
  photo: { width: 60, height: 60, borderRadius: RADII.field },
  texts: { flex: 1, gap: 2 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
});
