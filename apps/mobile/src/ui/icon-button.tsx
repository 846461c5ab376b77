import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon.tsx';
import { useColors } from './theme.ts';
import { type ColorName, HEIGHTS, RADII } from './tokens.ts';
import { Touchable } from './touchable.tsx';

const VARIANTS = {
  plain: { foreground: 'text', background: null },
  subtle: { foreground: 'textSecondary', background: null },
  surface: { foreground: 'text', background: 'surface' },
  muted: { foreground: 'text', background: 'surfaceMuted' },
  secondary: { foreground: 'accent', background: 'accentSoft' },
  primary: { foreground: 'onAccent', background: 'accent' },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[isDisabled ? 'surfaceMuted' : background] },
      ]}
    >
      <Icon icon={icon} size={22} color={isDisabled ? 'textSecondary' : foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: HEIGHTS.touchTarget,
    height: HEIGHTS.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
