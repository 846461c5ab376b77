import { formatCompactNumber, formatDecimal, formatInteger } from '@realtor/domain/formats/numbers';
import type { PropertyCard } from '@realtor/domain/properties/property';
import { AREA_UNITS, formatRoomOption } from '@realtor/domain/properties/property-formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Figure } from '../../ui/figure.tsx';
import { useIsCompactWidth } from '../../ui/font-scale.ts';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';

const MIN_ABBREVIATED_PRICE = 100_000;
const MAX_COMPACT_ROW_FACT_COUNT = 3;

/** Rooms, area, floor and price per square metre, each when the listing has it. */
export function KeyFacts({ property }: { property: PropertyCard }): ReactNode {
  const facts = useFacts(property);
  const hasTwoColumns = useIsCompactWidth() && facts.length > MAX_COMPACT_ROW_FACT_COUNT;
  return (
    <Card style={styles.facts}>
      {facts.map((fact) => (
        <Figure key={fact.label} {...fact} style={hasTwoColumns && styles.column} />
      ))}
    </Card>
  );
}

function useFacts({
  rooms,
  area,
  floor,
  floorsTotal,
  price,
}: PropertyCard): { value: string; label: string }[] {
  const { t } = useTranslation('properties');
  const language = useLanguage();
  const facts = [];
  if (rooms === 0) {
    facts.push({ value: formatRoomOption(0, language), label: t('facts.layout') });
  } else if (rooms !== null) {
    facts.push({ value: String(rooms), label: t('facts.rooms', { count: rooms }) });
  }
  facts.push({ value: formatDecimal(area, language), label: AREA_UNITS[language] });
  if (floor !== null) {
    const value = floorsTotal === null ? String(floor) : t('facts.floorOf', { floor, total: floorsTotal });
    facts.push({ value, label: t('facts.floor') });
  } else if (floorsTotal !== null) {
    facts.push({ value: String(floorsTotal), label: t('facts.floors', { count: floorsTotal }) });
  }
  const pricePerArea = price / area;
  facts.push({
    value:
      pricePerArea < MIN_ABBREVIATED_PRICE
        ? formatInteger(pricePerArea)
        : formatCompactNumber(pricePerArea, language),
    label: t('facts.pricePerArea'),
  });
  return facts;
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.md },
  column: { flexBasis: '40%' },
});
