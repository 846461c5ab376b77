import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from './theme.ts';
import { SPACING } from './tokens.ts';

/** Keeps the status bar legible over any photo. */
export function StatusBarScrim(): ReactNode {
  const { background } = useColors();
  const { top } = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={top + 2 * SPACING.xl}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0.75} />
            <Stop offset="0.3" stopColor={background} stopOpacity={0.55} />
            <Stop offset="0.7" stopColor={background} stopOpacity={0.15} />
            <Stop offset="1" stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
