import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { playSelectionHaptic } from './haptics.ts';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles } from './theme.ts';
import { HEIGHTS, RADII, SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';

const TOUCH_SLOP = (HEIGHTS.touchTarget - HEIGHTS.chip) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers. */
  accessibleLabel?: string;
  /** Shares the spare width of its row. */
  isStretched?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  accessibleLabel,
  isStretched,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={TOUCH_SLOP}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selected, isStretched && styles.stretched]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="bodyMedium" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. It sits inside the 16 pt screen margin. */
export function ChipRow({ children, label }: { children: ReactNode; label?: string }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: HEIGHTS.chip,
    minWidth: HEIGHTS.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  stretched: { flexGrow: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -TOUCH_SLOP },
  rowContent: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: TOUCH_SLOP },
}));
