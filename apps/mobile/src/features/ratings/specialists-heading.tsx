import { RATING_SORT_ORDERS, type RatingSortOrder } from '@realtor/domain/ratings/rating';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/chip.tsx';
import { OptionSheet } from '../../ui/option-sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/tokens.ts';

interface SpecialistsHeadingProps {
  /** The list's month, when it differs from the one in the screen's header. */
  subtitle?: string;
  isSortable: boolean;
  sortOrder: RatingSortOrder;
  onSort: (sortOrder: RatingSortOrder) => void;
}

export function SpecialistsHeading({
  subtitle,
  isSortable,
  sortOrder,
  onSort,
}: SpecialistsHeadingProps): ReactNode {
  const { t } = useTranslation('ratings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text role="heading" variant="headline">
          {t('specialists')}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {isSortable && (
        <Chip
          icon={ArrowUpDown}
          label={t(`sort.chips.${sortOrder}`)}
          accessibleLabel={`${t('sort.title')}: ${t(`sort.options.${sortOrder}`)}`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <OptionSheet
        title={t('sort.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={RATING_SORT_ORDERS}
        getOptionLabel={(order) => t(`sort.options.${order}`)}
        value={sortOrder}
        onChange={onSort}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  titles: { flex: 1 },
});
