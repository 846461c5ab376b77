import { formatCompactNumber, formatDecimal, formatInteger } from '@realtor/domain/formats/numbers';
import type { PropertyCard } from '@realtor/domain/properties/property';
import { AREA_UNITS, formatRoomOption } from '@realtor/domain/properties/property-formats';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Figure } from '../../ui/figure.tsx';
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
      {rooms === 0 && <Figure value={formatRoomOption(0, language)} label={t('facts.layout')} />}
      {rooms !== null && rooms > 0 && (
        <Figure value={String(rooms)} label={t('facts.rooms', { count: rooms })} />
      )}
      <Figure value={formatDecimal(area, language)} label={AREA_UNITS[language]} />
      {floor !== null && (
        <Figure
          value={floorsTotal === null ? String(floor) : t('facts.floorOf', { floor, total: floorsTotal })}
          label={t('facts.floor')}
        />
      )}
      {floor === null && floorsTotal !== null && (
        <Figure value={String(floorsTotal)} label={t('facts.floors', { count: floorsTotal })} />
      )}
      <Figure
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

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.md },
});
