import { formatCompactNumber, formatDecimal, formatInteger } from '@realtor/domain/formats/numbers';
import type { PropertyCard } from '@realtor/domain/properties/property';
import { AREA_UNITS, formatRoomOption } from '@realtor/domain/properties/property-formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';

const MIN_ABBREVIATED_PRICE = 100_000;

/** Rooms, area, floor and price per square metre, each when the listing has it. */
export function KeyFacts({ property }: { property: PropertyCard }): ReactNode {
  const { t } = useTranslation('properties');
  const language = useLanguage();
  const { rooms, area, floor, floorsTotal, price } = property;
  const pricePerArea = price / area;
  return (
    <Card style={styles.facts}>
      {rooms === 0 && <Fact value={formatRoomOption(0, language)} label={t('facts.layout')} />}
      {rooms !== null && rooms > 0 && (
        <Fact value={String(rooms)} label={t('facts.rooms', { count: rooms })} />
      )}
      <Fact value={formatDecimal(area, language)} label={AREA_UNITS[language]} />
      {floor !== null && (
        <Fact
          value={floorsTotal === null ? String(floor) : t('facts.floorOf', { floor, total: floorsTotal })}
          label={t('facts.floor')}
        />
      )}
      {floor === null && floorsTotal !== null && (
        <Fact value={String(floorsTotal)} label={t('facts.floors', { count: floorsTotal })} />
      )}
      <Fact
        value={
          pricePerArea < MIN_ABBREVIATED_PRICE
            ? formatInteger(pricePerArea)
            : formatCompactNumber(pricePerArea, language)
        }
        label={t('facts.pricePerArea')}
      />
    </Card>
  );
}

function Fact({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible style={styles.fact}>
      <Text variant="headline">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.md },
  fact: { flexGrow: 1 },
});
