import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from './text.tsx';

interface FigureProps {
  value: string;
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A value above its label, as one of several that share the width of a row. */
export function Figure({ value, label, style }: FigureProps): ReactNode {
  return (
    <View accessible style={[styles.figure, style]}>
      <Text variant="headline">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
