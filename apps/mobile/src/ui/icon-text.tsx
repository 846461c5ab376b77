import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import type { ColorName } from './tokens.ts';

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

/** A caption after a small icon of the same colour, such as the status line of a card. */
export function IconText({
  icon,
  text,
  color = 'textSecondary',
  numberOfLines,
  style,
}: IconTextProps): ReactNode {
  return (
    <View style={[styles.line, style]}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="caption" color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
