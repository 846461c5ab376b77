import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useIsCompactWidth } from './font-scale.ts';
import { playSelectionHaptic } from './haptics.ts';
import { Text } from './text.tsx';
import { createStyles } from './theme.ts';
import { HEIGHTS, RADII } from './tokens.ts';
import { Touchable } from './touchable.tsx';

const INSET = 3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Scrolls when its labels do not fit. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isCompactWidth = useIsCompactWidth();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={INSET}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={[styles.label, isCompactWidth && styles.compactLabel]}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: RADII.field, backgroundColor: colors.surfaceMuted },
  content: { flexGrow: 1, padding: INSET },
  segment: {
    flexGrow: 1,
    minHeight: HEIGHTS.touchTarget - 2 * INSET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.field - INSET,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  label: { fontSize: 14, letterSpacing: -0.1 },
  compactLabel: { fontSize: 13 },
}));
