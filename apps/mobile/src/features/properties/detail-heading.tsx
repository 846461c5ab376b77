import { formatInteger } from '@realtor/domain/formats/numbers';
import type { PropertyCard } from '@realtor/domain/properties/property';
import { formatPrice } from '@realtor/domain/properties/property-formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PropertyStatusBadge } from '../../ui/property-status-badge.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';

/** `badge` follows the status. */
export function DetailHeading({ property, badge }: { property: PropertyCard; badge: ReactNode }): ReactNode {
  const { t } = useTranslation('properties');
  const language = useLanguage();
  const number = t('number', { number: formatInteger(property.number) });
  return (
    <View style={styles.heading}>
      <View style={styles.priceLine}>
        <Text role="heading" variant="largeTitle" style={styles.price}>
          {formatPrice(property, language)}
        </Text>
        <PropertyStatusBadge property={property} />
        {badge}
      </View>
      <Text selectable color="textSecondary">
        {`${property.districtName}, ${property.address} · ${number}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  price: { flexGrow: 1, flexShrink: 1, fontSize: 28, lineHeight: 34 },
});
