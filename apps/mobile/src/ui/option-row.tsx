import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from './haptics.ts';
import { Icon } from './icon.tsx';
import { RowTitles } from './row-frame.tsx';
import { createStyles } from './theme.ts';
import { HEIGHTS, RADII, SPACING } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface OptionRowProps {
  label: string;
  subtitle?: string;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  subtitle,
  leading,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.row}
    >
      {leading}
      <RowTitles variant="input" title={label} subtitle={subtitle} />
      <View
        style={[styles.mark, role === 'checkbox' && styles.squareMark, isSelected && styles.selectedMark]}
      >
        {isSelected && <Icon icon={Check} size={14} color="onAccent" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: HEIGHTS.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },

  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  squareMark: { borderRadius: RADII.badge },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
