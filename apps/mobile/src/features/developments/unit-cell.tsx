import type { Unit, UnitStatus } from '@realtor/domain/developments/development';
import { formatCompactNumber, formatRoubles } from '@realtor/domain/formats/numbers';
import { formatRooms } from '@realtor/domain/properties/property-formats';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { FONTS, type Tone, TONES } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useLanguage } from '../../ui/use-language.ts';

export const UNIT_TONES: Record<UnitStatus, Tone> = {
  available: 'success',
  reserved: 'warning',
  sold: 'neutral',
};

/** Shows the rooms, and the price or else the status. A clock marks a reservation, so colour is not the only sign. */
export function UnitCell({ unit, onPress }: { unit: Unit; onPress: (unit: Unit) => void }): ReactNode {
  const { t } = useTranslation('developments');
  const language = useLanguage();
  const colors = useColors();
  const { floor, unitNo, rooms, status } = unit;
  const { foreground, background } = TONES[UNIT_TONES[status]];
  const price = status === 'sold' ? null : unit.price;
  const statusLabel = t(`status.${status}`);
  const shortRooms = rooms === 0 ? t('shortStudio') : t('shortRooms', { rooms });
  const firstLine = rooms === null ? `№ ${unitNo}` : shortRooms;
  const secondLine = price === null ? t(`shortStatus.${status}`) : formatCompactNumber(price, language);
  // Voice control needs the visible text in the label, so the unabbreviated values go in the hint.
  const labelParts = [
    t('unit', { floor, unitNo }),
    price !== null && statusLabel,
    `${firstLine} ${secondLine}`,
  ];
  const hintParts = [rooms !== null && formatRooms(rooms, language), price !== null && formatRoubles(price)];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={hintParts.filter(Boolean).join(', ')}
      onPress={() => onPress(unit)}
      style={[styles.cell, { backgroundColor: colors[background] }]}
    >
      <View style={styles.firstLine}>
        <Text variant="label" color={foreground}>
          {firstLine}
        </Text>
        {status === 'reserved' && <Icon icon={Clock} size={12} color={foreground} />}
      </View>
      <Text color={foreground} numberOfLines={1} adjustsFontSizeToFit style={styles.secondLine}>
        {secondLine}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, justifyContent: 'center', paddingLeft: 5, borderRadius: 10 },
  firstLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingRight: 6 },
  secondLine: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 15, letterSpacing: -0.3 },
});
