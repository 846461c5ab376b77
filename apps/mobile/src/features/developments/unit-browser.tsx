import { type Development, type Unit, UNIT_STATUSES } from '@realtor/domain/developments/development';
import { buildUnitGrid } from '@realtor/domain/developments/unit-grid';
import { ROOM_OPTIONS } from '@realtor/domain/properties/property';
import { formatRoomOption } from '@realtor/domain/properties/property-formats';
import { getRoomOption } from '@realtor/domain/search/filter';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Chip, ChipRow } from '../../ui/chip.tsx';
import { useBottomInset } from '../../ui/insets.ts';
import { SPACING } from '../../ui/tokens.ts';
import { useLanguage } from '../../ui/use-language.ts';
import { UNIT_TONES } from './unit-cell.tsx';
import { UnitGrid } from './unit-grid.tsx';
import { UnlistedUnitSheet } from './unlisted-unit-sheet.tsx';

interface UnitBrowserProps {
  development: Development;
  onOpenProperty: (propertyId: string) => void;
  onRefresh: () => Promise<unknown>;
}

/** The grid of a development, with a filter by rooms and a legend that counts the units shown. */
export function UnitBrowser({
  development: { units, unitsPerFloor },
  onOpenProperty,
  onRefresh,
}: UnitBrowserProps): ReactNode {
  const { t } = useTranslation('developments');
  const language = useLanguage();
  const marginBottom = Math.max(useBottomInset(), SPACING.lg);
  const [selectedOption, setSelectedOption] = useState<number | null>(null);
  const [unlistedUnit, setUnlistedUnit] = useState<Unit | null>(null);
  const grid = useMemo(() => buildUnitGrid(units, unitsPerFloor), [units, unitsPerFloor]);
  const roomOptions = ROOM_OPTIONS.filter((option) =>
    units.some(({ rooms }) => getRoomOption(rooms) === option),
  );
  const isUnitShown = ({ rooms }: Unit): boolean =>
    selectedOption === null || getRoomOption(rooms) === selectedOption;
  const shownUnits = units.filter(isUnitShown);

  function openUnit(unit: Unit): void {
    if (unit.propertyId === null) {
      setUnlistedUnit(unit);
    } else {
      onOpenProperty(unit.propertyId);
    }
  }

  return (
    <View style={[styles.browser, { marginBottom }]}>
      {roomOptions.length > 1 && (
        <ChipRow label={t('rooms')}>
          {[null, ...roomOptions].map((option) => (
            <Chip
              key={String(option)}
              isStretched
              role="radio"
              label={option === null ? t('allRooms') : formatRoomOption(option, language)}
              isSelected={option === selectedOption}
              onPress={() => setSelectedOption(option)}
            />
          ))}
        </ChipRow>
      )}
      <ChipRow>
        {UNIT_STATUSES.map((status) => (
          <Badge
            key={status}
            tone={UNIT_TONES[status]}
            icon={status === 'reserved' ? Clock : undefined}
            label={`${t(`status.${status}`)} ${shownUnits.filter((unit) => unit.status === status).length}`}
          />
        ))}
      </ChipRow>
      <UnitGrid grid={grid} isUnitShown={isUnitShown} onUnitPress={openUnit} onRefresh={onRefresh} />
      {unlistedUnit && <UnlistedUnitSheet unit={unlistedUnit} onClose={() => setUnlistedUnit(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
