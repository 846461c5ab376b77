import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { RADII, SPACING, type Tone, TONES } from './tokens.ts';

/** Green, amber and red mean a status; a type is neutral. Place it in a row, or it stretches. */
export function Badge({
  label,
  tone = 'neutral',
  icon,
  leading,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A mark that is not an icon. */
  leading?: ReactNode;
}): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {leading}
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="badge" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
  },
});
