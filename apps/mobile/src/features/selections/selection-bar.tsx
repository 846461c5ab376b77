import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { useBottomInset } from '../../ui/insets.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { HEIGHTS, RADII, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import type { DraftId } from './draft-store.ts';
import { PhotoStack } from './photo-stack.tsx';
import { useDraft } from './use-draft.ts';

/** The bottom padding that keeps the end of a list clear of the bar, at the largest text size too. */
export const SELECTION_BAR_CLEARANCE = 88;

interface SelectionBarProps {
  draftId: DraftId;
  clientName: string | null;
  onPress: () => void;
}

/** Floats at the bottom of its parent while the draft has listings. */
export function SelectionBar({ draftId, clientName, onPress }: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('selections');
  const { properties } = useDraft(draftId);
  const bottom = useBottomInset() + SPACING.sm;
  if (properties.length === 0) {
    return null;
  }
  return (
    <View style={[styles.bar, { bottom }]}>
      <PhotoStack properties={properties} />
      <Touchable onPress={() => onPress()} style={styles.button}>
        <View style={styles.labels}>
          <Text variant="headline" color="onAccent" numberOfLines={1}>
            {t('draft.bar', { size: properties.length })}
          </Text>
          {clientName !== null && (
            <Text variant="caption" color="onAccent" numberOfLines={1}>
              {clientName}
            </Text>
          )}
        </View>
        <Icon icon={ArrowRight} color="onAccent" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.card + SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 20px rgba(0, 0, 0, 0.2)',
  },
  button: {
    flex: 1,
    minHeight: HEIGHTS.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.accent,
  },
  labels: { flexShrink: 1, alignItems: 'center' },
}));
