import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';

/** A value above its label, as one of several that share the width of a row. */
export function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text variant="headline">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
