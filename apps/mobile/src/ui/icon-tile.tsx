import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { useColors } from './theme.ts';
import { type Tone, TONES } from './tokens.ts';

/** An icon on a tinted square, at the start of a row. */
export function IconTile({
  icon,
  tone = 'accent',
  size = 32,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={size > 32 ? 20 : 18} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
