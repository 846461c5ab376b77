import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { HEIGHTS, RADII, SPACING, type Tone, TONES } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface BannerProps {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
  onPress?: () => void;
}

export function Banner({ icon, text, tone = 'warning', onPress }: BannerProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon icon={icon} size={18} color={foreground} />
      <Text variant="bodyMedium" color={foreground} style={styles.text}>
        {text}
      </Text>
      {onPress && <Icon icon={ChevronRight} size={18} color={foreground} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="status" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: HEIGHTS.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
  text: { flex: 1, fontSize: 14 },
});
