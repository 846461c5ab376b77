import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { PHOTO_COLORS, RADII, SPACING } from '../../ui/tokens.ts';

interface PhotoLabelProps {
  text: string;
  isLight?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A badge over a photo, the same in both themes. Touches pass through it. */
export function PhotoLabel({ text, isLight, style }: PhotoLabelProps): ReactNode {
  return (
    <View style={[styles.label, isLight && styles.lightLabel, style]}>
      <Text variant="badge" style={isLight ? styles.darkText : styles.lightText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    pointerEvents: 'none',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
    backgroundColor: PHOTO_COLORS.scrim,
  },
  lightLabel: { backgroundColor: PHOTO_COLORS.light, boxShadow: `0 0 2px ${PHOTO_COLORS.scrim}` },
  lightText: { color: PHOTO_COLORS.light },
  darkText: { color: PHOTO_COLORS.dark },
});
